import type { ReactElement } from 'react';
import type { ColorName } from '../constants/theme';
import { Column } from './Stack';
import { Text } from './Text';

interface StatisticProps {
  label: string;
  /** A formatted quantity. Its digits are set large and its unit small. */
  value: string;
  color?: ColorName;
  isLarge?: boolean;
  isCentered?: boolean;
  testID?: string;
}

/** A labelled value that takes an equal share of a `Row`. */
export function Statistic({
  label,
  value,
  color,
  isLarge,
  isCentered,
  testID,
}: StatisticProps): ReactElement {
  // Odd indices hold the captured unit text.
  const parts = value.split(/(\s?[^\d\s.,:/°+–-][^\d]*)/);
  return (
    <Column isFlexible gap="none">
      <Text variant="label" color="secondaryText" isCentered={isCentered}>
        {label}
      </Text>
      <Text
        variant={isLarge ? 'numeral' : 'numeralSmall'}
        color={color}
        isCentered={isCentered}
        testID={testID}
      >
        {parts.map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="captionStrong" color="secondaryText">
              {part}
            </Text>
          ),
        )}
      </Text>
    </Column>
  );
}
