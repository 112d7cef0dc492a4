import { Input, InputField } from '@gluestack-ui/themed';
import type { ReactElement, ReactNode, RefCallback } from 'react';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { createStyles, useTheme } from '../context/theme';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextInputProps extends NativeTextInputProps, FieldFrameProps {
  /** A unit or button inside the input's right edge. */
  trailing?: ReactNode;
  inputRef?: RefCallback<unknown>;
}

export function TextInput({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  trailing,
  inputRef,
  ...inputProps
}: TextInputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <FieldFrame {...{ label, isLabelHidden, hint, errorMessage }}>
      <Input isInvalid={!!errorMessage} style={styles.frame}>
        <InputField
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={theme.colors.secondaryText}
          keyboardAppearance={theme.name === 'dark' ? 'dark' : 'light'}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </Input>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md - spacing.xs,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 2 * sizes.touchTarget,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
}));
