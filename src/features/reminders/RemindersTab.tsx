import { useState } from 'react';

import type { Reminder } from '@/api/types';
import { ScreenScrollView } from '@/components/Screen';
import { useNow } from '@/components/useNow';
import { sortRemindersByUrgency } from '@/domain/reminderStatus';
import { useCurrentBike } from '@/features/bikes/CurrentBikeContext';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { useRefresh } from '@/sync/mutations';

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

  return (
    <>
      <ScreenScrollView refresh={refresh}>
        <ConnectionBanner />
        {bike.reminders.length === 0 && <EmptyReminders bike={bike} />}
        {sortRemindersByUrgency(bike.reminders, now).map((reminder) => (
          <ReminderCard
            key={reminder.id}
            bike={bike}
            reminder={reminder}
            now={now}
            onOpen={() => setSheet({ name: isOwner ? 'edit' : 'details', reminder })}
            onCheck={() => checkReminder(reminder)}
            onCheckWithDetails={() => setSheet({ name: 'check', reminder })}
          />
        ))}
        {isOwner && (
          <AddReminderSection bike={bike} onOpenEditor={() => setSheet({ name: 'add' })} />
        )}
      </ScreenScrollView>
      {sheet?.name === 'add' && <ReminderEditorSheet {...sheetProps} />}
      {sheet?.name === 'edit' && <ReminderEditorSheet reminder={sheet.reminder} {...sheetProps} />}
      {sheet?.name === 'details' && (
        <ReminderDetailsSheet reminder={sheet.reminder} {...sheetProps} />
      )}
      {sheet?.name === 'check' && <CheckSheet reminder={sheet.reminder} {...sheetProps} />}
    </>
  );
}
