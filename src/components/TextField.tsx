import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, spacing, typography } from '@/theme';

import { Field, fieldStyles, type FieldProps } from './Field';
import { SheetContext } from './Sheet';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  leading?: ReactNode;
  /** A unit, or a control such as a clear button. */
  trailing?: ReactNode;
  inputRef?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  inputRef,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet follows the keyboard only for its own input component.
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <Input
          ref={inputRef}
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={colors.brand}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {typeof trailing === 'string' ? (
          <Text variant="secondary" style={styles.unit}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.medium,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 110, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
