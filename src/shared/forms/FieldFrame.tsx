import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';
import { LabelLayoutContext } from './FieldRow';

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
  const labelLayout = useContext(LabelLayoutContext);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Column
          justify="flex-end"
          style={{ minHeight: labelLayout?.minHeight }}
        >
          <Text
            variant="label"
            color="secondaryText"
            onLayout={event =>
              labelLayout?.onHeightChange(event.nativeEvent.layout.height)
            }
          >
            {label}
          </Text>
        </Column>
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
