import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reminder } from '@/api/types';
import { ScreenList } from '@/components/Screen';
import { useNow } from '@/components/useNow';
import { sortRemindersByUrgency } from '@/domain/reminderStatus';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useRefresh } from '@/sync/mutations';
import { spacing } from '@/theme';

import { AddReminderSection } from './AddReminderSection';
import { CheckSheet } from './CheckSheet';
import { EmptyReminders } from './EmptyReminders';
import { ReminderCard } from './ReminderCard';
import { ReminderDetailsSheet } from './ReminderDetailsSheet';
import { ReminderEditorSheet } from './ReminderEditorSheet';
import { useOneTapCheck } from './useCheckReminder';

type OpenSheet = { name: 'add' } | { name: 'edit' | 'details' | 'check'; reminder: Reminder };

export function RemindersTab() {
  const bike = useCurrentBike();
  const now = useNow();
  const refresh = useRefresh();
  const checkReminder = useOneTapCheck(bike);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isOwner = bike.role === 'owner';
  const sheetProps = { bike, onClose: () => setSheet(null) };

  /** A reminder that was deleted while its sheet is open keeps its last values. */
  function findSyncedReminder(reminder: Reminder): Reminder {
    return bike.reminders.find(({ id }) => id === reminder.id) ?? reminder;
  }

  return (
    <>
      <ScreenList
        refresh={refresh}
        data={sortRemindersByUrgency(bike.reminders, now)}
        renderItem={({ item: reminder }) => (
          <ReminderCard
            bike={bike}
            reminder={reminder}
            now={now}
            onOpen={() => setSheet({ name: isOwner ? 'edit' : 'details', reminder })}
            onCheck={() => checkReminder(reminder)}
            onCheckWithDetails={() => setSheet({ name: 'check', reminder })}
          />
        )}
        ListHeaderComponent={ListHeader}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<EmptyReminders bike={bike} />}
        ListFooterComponent={
          isOwner ? (
            <AddReminderSection bike={bike} onOpenEditor={() => setSheet({ name: 'add' })} />
          ) : null
        }
      />
      {sheet?.name === 'add' && <ReminderEditorSheet {...sheetProps} />}
      {sheet?.name === 'edit' && <ReminderEditorSheet reminder={sheet.reminder} {...sheetProps} />}
      {sheet?.name === 'details' && (
        <ReminderDetailsSheet reminder={findSyncedReminder(sheet.reminder)} {...sheetProps} />
      )}
      {sheet?.name === 'check' && <CheckSheet reminder={sheet.reminder} {...sheetProps} />}
    </>
  );
}

/** With the empty view, the header's gap applies only when a banner is shown. */
function ListHeader() {
  return (
    <>
      <ConnectionBanner />
      <View />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the list's own gap, which also follows an empty header.
  header: { gap: spacing.medium, marginBottom: -spacing.medium },
});
