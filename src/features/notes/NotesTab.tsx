import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { DiscardDialog } from '@/components/DiscardDialog';
import { fieldStyles } from '@/components/Field';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useRefresh } from '@/sync/mutations';
import { colors, radii, spacing, typography } from '@/theme';

import { NotesChangeNotice } from './NotesChangeNotice';
import { NotesFooter } from './NotesFooter';
import { useNotesEditor } from './useNotesEditor';

export function NotesTab() {
  const { t } = useTranslation();
  const bike = useCurrentBike();
  const refresh = useRefresh();
  const editor = useNotesEditor(bike);
  const [isFocused, setIsFocused] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!editor.isLoaded) return <Screen />;

  function saveText() {
    void KeyboardController.dismiss();
    editor.saveText().then(() => showToast({ message: t('notes.saved') }), showErrorToast);
  }

  function discardEdits() {
    setIsConfirmingDiscard(false);
    editor.discardEdits().catch(showErrorToast);
  }

  const footer = (
    <NotesFooter
      text={editor.text}
      isDirty={editor.isDirty}
      isPending={editor.isPending}
      isRefused={editor.isRefused}
      onSave={saveText}
      onCancel={() => setIsConfirmingDiscard(true)}
    />
  );

  return (
    <Screen>
      <ScreenScrollView refresh={refresh} footer={footer}>
        <ConnectionBanner />
        <NotesChangeNotice
          bike={bike}
          hasDraft={editor.isDirty}
          isEditRefused={editor.isRefused}
          onRestore={editor.changeText}
        />
        <TextInput
          multiline
          // The field grows instead, so that the page can keep the caret above the keyboard.
          scrollEnabled={false}
          aria-label={t('notes.field')}
          placeholder={t('notes.placeholder')}
          placeholderTextColor={colors.textPlaceholder}
          selectionColor={colors.brand}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          value={editor.text}
          onChangeText={editor.changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && fieldStyles.focused]}
        />
      </ScreenScrollView>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={discardEdits} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    flexGrow: 1,
    minHeight: 160,
    padding: spacing.card,
    lineHeight: 24,
    textAlignVertical: 'top',
    color: colors.textPrimary,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.cardBackground,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
