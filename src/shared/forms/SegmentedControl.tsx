import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../context/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { FieldBinding } from './TextField';

interface SegmentsProps<Value> extends FieldFrameProps {
  options: readonly { value: Value; label: string; icon?: IconName }[];
}

/** Pill segments that wrap onto further lines. */
export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: SegmentsProps<Value> & {
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame {...frameProps}>
      <Row isWrapping role="radiogroup" aria-label={frameProps.label}>
        {options.map(option => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onPrimary' : 'secondaryText';
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                options.length > 4 && styles.third,
                isSelected && styles.selected,
              ]}
            >
              {option.icon && (
                <Icon name={option.icon} size={20} color={color} />
              )}
              <Text variant="captionStrong" color={color} isCentered>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldBinding<Values> & SegmentsProps<unknown>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SegmentedControl
      {...props}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  // Many short labels fill even rows of three.
  third: { minWidth: '30%' },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
