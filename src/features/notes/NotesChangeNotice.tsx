import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Bike } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/components/useNow';
import { formatDay, formatTime } from '@/domain/dates';
import { formatPersonName } from '@/domain/displayNames';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useNicknames, useUser } from '@/sync/queries';
import { useStoredValue } from '@/sync/useStoredValue';
import { colors, getToneBorder, radii, sizes, spacing } from '@/theme';

import { hasUnseenChange, listNotesVersions } from './notesVersions';
import { NotesVersionsSheet } from './NotesVersionsSheet';

interface NotesChangeNoticeProps {
  bike: Bike;
  hasDraft: boolean;
  /** A refusal reverts the bike's notes, which is not a change by someone else. */
  isEditRefused: boolean;
  onRestore: (text: string) => void;
}

/** "Notes changed by X". It stays until it is dismissed or the user saves an edit. */
export function NotesChangeNotice({
  bike,
  hasDraft,
  isEditRefused,
  onRestore,
}: NotesChangeNoticeProps) {
  const { t } = useTranslation();
  const now = useNow();
  const user = useUser();
  const nicknames = useNicknames();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [lastSeenText, storeLastSeenText] = useStoredValue<string>(`notesLastSeen:${bike.id}`);
  const isLoaded = lastSeenText !== undefined;
  const isChanged = isLoaded && !isEditRefused && hasUnseenChange(bike, user.id, lastSeenText);
  const isLastSeenStale = isLoaded && !isChanged && lastSeenText !== bike.notes;
  const name = formatPersonName(bike.notesEditedBy, bike.notesEditedByName, nicknames);
  const editedAt = bike.notesEditedAt ?? now;

  useEffect(() => {
    if (isLastSeenStale) storeLastSeenText(bike.notes).catch(showErrorToast);
  }, [bike.notes, isLastSeenStale, storeLastSeenText]);

  function dismissNotice() {
    storeLastSeenText(bike.notes).catch(showErrorToast);
  }

  return (
    <>
      {isChanged && (
        <Touchable aria-live="polite" onPress={() => setIsSheetOpen(true)} style={styles.notice}>
          <Icon name="account-edit-outline" color="brand" />
          <Column fill>
            <Text variant="secondary" color="textPrimary">
              {t('notes.changedBy', { name })}
            </Text>
            {hasDraft && <Text variant="secondary">{t('notes.draftConflict')}</Text>}
          </Column>
          <Icon name="chevron-right" />
        </Touchable>
      )}
      {isSheetOpen && isLoaded && (
        <NotesVersionsSheet
          subtitle={t('notes.versions.subtitle', {
            name,
            day: formatDay(editedAt, now),
            time: formatTime(editedAt),
          })}
          versions={listNotesVersions(bike, lastSeenText, hasDraft)}
          hasDraft={hasDraft}
          onDismissNotice={dismissNotice}
          onRestore={onRestore}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: getToneBorder('brand'),
    backgroundColor: colors.brandBackground,
  },
});
