import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch, View } from 'react-native';
import { Column } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles, useTheme } from '../context/theme';
import type { FieldBinding } from './TextField';

interface SwitchLabels {
  label: string;
  hint?: string;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: SwitchLabels & {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column isFlexible gap="none">
        <Text variant="bodyStrong">{label}</Text>
        {!!hint && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.onPrimary}
          {...{ activeThumbColor: colors.onPrimary }}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          ios_backgroundColor={colors.inputBorder}
        />
      </View>
    </Touchable>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...labels
}: FieldBinding<Values> & SwitchLabels): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow {...labels} value={field.value} onChange={field.onChange} />
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  indicator: { pointerEvents: 'none' },
}));
