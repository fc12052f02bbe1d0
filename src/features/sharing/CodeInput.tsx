import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { SHARE_CODE_LENGTH } from '@/domain/shareCode';

import { CodeBoxes } from './CodeBoxes';

/** Latin letters without suggestions, which repeat characters when the app rewrites the text. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** Six boxes under one transparent input. It has no `maxLength`, which would truncate a paste. */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(code.length, SHARE_CODE_LENGTH - 1);
  return (
    <View>
      <CodeBoxes
        code={code}
        isInvalid={isInvalid}
        focusedIndex={isFocused ? caretIndex : undefined}
      />
      <TextInput
        aria-label={t('sharing.join.field')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance="dark"
        keyboardType={KEYBOARD_TYPE}
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    // The text is so narrow that any tap puts the caret after it.
    fontSize: 1,
    color: 'transparent',
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    opacity: 0.02,
  },
});
