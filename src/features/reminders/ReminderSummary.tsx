import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { getReminderStatus } from '@/domain/reminderStatus';
import { useUnit } from '@/sync/queries';

import { describeDueDate, describeRemaining } from './describeReminder';
import type { ReminderProps } from './props';

/** What is left or how far over, and the due date. */
export function ReminderSummary({ bike, reminder, now }: ReminderProps & { now: Date }) {
  const unit = useUnit();
  const { isDue } = getReminderStatus(reminder, now);
  const dueDate = describeDueDate(bike, reminder, now);
  return (
    <Column>
      <Text variant="bodyMedium" color={isDue ? 'statusDue' : 'textPrimary'}>
        {describeRemaining(reminder, unit, now)}
      </Text>
      {dueDate && <Text variant="secondary">{dueDate}</Text>}
    </Column>
  );
}
