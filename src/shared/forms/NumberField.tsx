import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import type { ZodNumber } from 'zod';
import {
  formatInputValue,
  parseInputValue,
} from '../../domain/units/numberInput';
import type { Quantity } from '../../domain/units/units';
import { Text } from '../components/Text';
import { createStyles } from '../context/theme';
import { useFormatter } from '../hooks/useFormatter';
import type { FieldBinding } from './TextField';
import { TextInput } from './TextInput';

// The iOS decimal pad has no minus sign.
const SIGNED_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps<Values extends FieldValues>
  extends FieldBinding<Values> {
  label: string;
  hint?: string;
  quantity: Quantity;
  /** The bounded schema that validates this value; its range appears in the error. */
  schema: ZodNumber;
}

/**
 * Edits a number in the user's units. The form holds it in the stored unit of
 * `quantity`, or NaN while the text is not a number.
 */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  quantity,
  schema,
  ...frameProps
}: NumberFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const unit = useFormatter().getUnit(quantity);
  const range = { min: schema.minValue!, max: schema.maxValue! };
  const [typedText, setTypedText] = useState('');
  const isTypedTextCurrent = Object.is(
    parseInputValue(typedText, unit, range),
    field.value,
  );

  function getErrorMessage(): string | undefined {
    if (!fieldState.error || schema.safeParse(field.value).success) {
      return fieldState.error?.message;
    }
    return t('common.validation.range', {
      min: formatInputValue(range.min, unit),
      max: formatInputValue(range.max, unit) + unit.suffix,
    });
  }

  return (
    <TextInput
      {...frameProps}
      inputRef={field.ref}
      keyboardType={range.min < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
      returnKeyType="done"
      value={
        isTypedTextCurrent ? typedText : formatInputValue(field.value, unit)
      }
      onChangeText={text => {
        setTypedText(text);
        field.onChange(parseInputValue(text, unit, range));
      }}
      onBlur={field.onBlur}
      errorMessage={getErrorMessage()}
      trailing={
        <Text color="secondaryText" style={styles.unit}>
          {unit.suffix.trim()}
        </Text>
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  unit: { flexShrink: 0, paddingRight: spacing.md - spacing.xs },
}));
