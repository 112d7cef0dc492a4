import type { PropsWithChildren, ReactElement } from 'react';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
}

/** The label above an input, and the hint or error under it. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {!!errorMessage && (
        <Text role="alert" variant="caption" color="dangerText">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && !!hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}
