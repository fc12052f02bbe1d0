import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fonts, spacing, typography } from '@/theme';

import { Field, fieldStyles, type FieldProps } from './Field';
import { SheetContext } from './Sheet';
import { FocusedFieldContext } from './SheetScrollView';
import { Text } from './Text';

type InputHandle = Pick<TextInput, 'focus'> | null | undefined;

export interface TextFieldProps extends FieldProps, TextInputProps {
  leading?: ReactNode;
  /** A unit, or a control such as a clear button. */
  trailing?: ReactNode;
  inputRef?: (input: InputHandle) => void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  inputRef,
  autoFocus,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const handleRef = useRef<InputHandle>(null);
  const boxRef = useRef<View>(null);
  const sheet = use(SheetContext);
  const reportFocusedField = use(FocusedFieldContext);
  // A sheet follows the keyboard only for its own input component.
  const Input = sheet ? BottomSheetTextInput : TextInput;

  // Focusing a field that is still off screen would displace its sheet.
  const shouldFocus = autoFocus && (sheet?.hasOpened ?? true);
  useEffect(() => {
    if (shouldFocus) handleRef.current?.focus();
  }, [shouldFocus]);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View
        ref={boxRef}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        {leading}
        <Input
          ref={(input: InputHandle) => {
            handleRef.current = input;
            inputRef?.(input);
          }}
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={colors.brand}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            reportFocusedField?.(boxRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            reportFocusedField?.(null);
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
