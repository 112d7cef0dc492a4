import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../context/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { OptionDialog, type PickerOption } from './OptionDialog';

interface PickerProps<Value> extends FieldFrameProps {
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** Selects one value from a list of any length. */
export function Picker<Value>({
  options,
  value,
  onChange,
  isDisabled,
  ...frameProps
}: PickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selection = options.find(option => option.value === value);
  const text = selection?.label ?? t('common.choose');
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <Text numberOfLines={2} color={selection ? 'text' : 'secondaryText'}>
          {text}
        </Text>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={frameProps.label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  trigger: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md - spacing.xs,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
