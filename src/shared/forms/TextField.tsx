import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from './TextInput';

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values> & TextInputProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextInput
      inputRef={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
