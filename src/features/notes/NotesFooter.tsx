import { useTranslation } from 'react-i18next';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { ActionPair } from '@/components/ActionPair';
import { Button } from '@/components/Button';
import { CharacterCount } from '@/components/CharacterCount';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { countCodePoints } from '@/domain/fieldSchemas';
import { MAX_NOTES_LENGTH } from '@/domain/limits';
import { PendingTag } from '@/features/common/PendingTag';

interface NotesFooterProps {
  text: string;
  isDirty: boolean;
  isPending: boolean;
  isRefused: boolean;
  onSave: () => void;
  onCancel: () => void;
}

export function NotesFooter({
  text,
  isDirty,
  isPending,
  isRefused,
  onSave,
  onCancel,
}: NotesFooterProps) {
  const { t } = useTranslation();
  // The keyboard covers the tab bar, and on iOS a multiline field has no key that closes it.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const excessLength = countCodePoints(text) - MAX_NOTES_LENGTH;
  const saveButton = {
    label: t('notes.save'),
    isDisabled: !isDirty || excessLength > 0,
    onPress: onSave,
  };

  function renderStatus() {
    if (excessLength > 0) {
      return (
        <Text variant="secondary" color="statusCritical" role="alert">
          {t('notes.tooLong', { count: excessLength })}
        </Text>
      );
    }
    if (isDirty) {
      return (
        <Text variant="secondary" color="statusDue">
          {t(isRefused ? 'notes.refused' : 'notes.unsaved')}
        </Text>
      );
    }
    return isPending ? <PendingTag /> : <Text variant="secondary">{t('notes.sharedHint')}</Text>;
  }

  return (
    <>
      <Row align="flex-start" justify="space-between">
        {renderStatus()}
        <CharacterCount text={text} maxLength={MAX_NOTES_LENGTH} />
      </Row>
      {isDirty || isKeyboardVisible ? (
        <ActionPair
          confirm={saveButton}
          onCancel={isDirty ? onCancel : KeyboardController.dismiss}
        />
      ) : (
        <Button variant="filled" {...saveButton} />
      )}
    </>
  );
}
