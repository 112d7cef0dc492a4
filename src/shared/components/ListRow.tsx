import type { ReactElement } from 'react';
import { createStyles } from '../context/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
  testID?: string;
}

/** A one-line card that opens a screen or runs an action. */
export function ListRow({
  title,
  detail,
  icon,
  trailingIcon = 'chevron-right',
  ...cardProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Card {...cardProps} style={styles.row}>
      {icon && <Icon name={icon} size={24} color="accentText" />}
      <Column isFlexible gap="none">
        <Text variant="bodyStrong">{title}</Text>
        {!!detail && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </Column>
      <Icon name={trailingIcon} color="secondaryText" />
    </Card>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
