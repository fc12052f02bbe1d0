import { useTranslation } from 'react-i18next';

import type { Reminder } from '@/api/types';
import { showToast } from '@/components/Toast';
import { formatReminderName } from '@/domain/displayNames';
import { RequestDialog } from '@/features/common/RequestDialog';

import { useDeleteReminder } from './reminderMutations';

interface DeleteReminderDialogProps {
  reminder: Reminder;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteReminderDialog({ reminder, onDeleted, onClose }: DeleteReminderDialogProps) {
  const { t } = useTranslation();
  const { mutateAsync } = useDeleteReminder(reminder.bikeId, reminder.id);
  const name = formatReminderName(reminder.type, reminder.label);

  async function deleteReminder() {
    await mutateAsync();
    showToast({ message: t('reminders.deletion.done', { name }) });
    onDeleted();
  }

  return (
    <RequestDialog
      isCritical
      title={t('reminders.deletion.title', { name })}
      message={t('reminders.deletion.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteReminder}
      onClose={onClose}
    />
  );
}
