import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionPair } from '@/components/ActionPair';
import { Card } from '@/components/Card';
import { DiscardDialog } from '@/components/DiscardDialog';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, type SheetHandle, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors } from '@/theme';

import type { NotesVersion } from './notesVersions';

interface NotesVersionsSheetProps extends Pick<SheetProps, 'subtitle' | 'onClose'> {
  versions: [NotesVersion, ...NotesVersion[]];
  /** Restoring replaces the draft, so the sheet asks first. */
  hasDraft: boolean;
  onDismissNotice: () => void;
  onRestore: (text: string) => void;
}

export function NotesVersionsSheet({
  versions,
  hasDraft,
  onDismissNotice,
  onRestore,
  ...sheetProps
}: NotesVersionsSheetProps) {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetHandle>(null);
  const [selectedKind, setSelectedKind] = useState(versions[0].kind);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const version = versions.find(({ kind }) => kind === selectedKind) ?? versions[0];

  function dismissNotice() {
    onDismissNotice();
    sheetRef.current?.close();
  }

  function restoreVersion() {
    setIsConfirmingDiscard(false);
    onRestore(version.text);
    sheetRef.current?.close();
  }

  const footer = (
    <ActionPair
      cancelLabel={t('notes.versions.dismiss')}
      onCancel={dismissNotice}
      confirm={{
        label: t('notes.versions.restore'),
        isDisabled: version.text === '',
        onPress: hasDraft ? () => setIsConfirmingDiscard(true) : restoreVersion,
      }}
    />
  );

  return (
    <>
      <Sheet ref={sheetRef} title={t('notes.versions.title')} footer={footer} {...sheetProps}>
        {versions.length > 1 && (
          <SegmentedControl
            variant="chips"
            accessibilityLabel={t('notes.versions.label')}
            options={versions.map(({ kind }) => ({
              value: kind,
              label: t(`notes.versions.${kind}`),
            }))}
            selection={version.kind}
            onSelect={setSelectedKind}
          />
        )}
        <Card style={styles.card}>
          {version.text === '' ? (
            <Text color="textSecondary">{t('notes.versions.empty')}</Text>
          ) : (
            <Text selectable>{version.text}</Text>
          )}
        </Card>
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onConfirm={restoreVersion} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.insetBackground },
});
