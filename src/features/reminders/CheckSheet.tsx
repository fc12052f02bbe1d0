import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '@/components/DateTimeField';
import { FormTextField } from '@/components/FormTextField';
import { formatReminderName } from '@/domain/displayNames';
import { createOptionalTextSchema } from '@/domain/fieldSchemas';
import { joinDetails } from '@/domain/joinDetails';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { findReminderChain } from '@/domain/reminderStatus';
import { FormSheet } from '@/features/common/FormSheet';

import type { ReminderSheetProps } from './props';
import { useCheckReminder } from './useCheckReminder';

const schema = z.object({
  at: z.date().nullable(),
  note: createOptionalTextSchema(MAX_SHORT_TEXT_LENGTH),
});

/** Logs a reminder's check with a date and a note. */
export function CheckSheet({ bike, reminder, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const checkReminder = useCheckReminder(bike);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { at: null, note: '' } });
  const { field: atField } = useController({ control: form.control, name: 'at' });
  const { type, label } = reminder;

  function saveCheck({ at, note }: z.output<typeof schema>) {
    return checkReminder(reminder, { at: at?.toISOString(), note: note || undefined });
  }

  return (
    <FormSheet
      title={t('reminders.check.title')}
      subtitle={joinDetails(formatReminderName(type, label), findReminderChain(bike, type)?.label)}
      form={form}
      submitLabel={t('reminders.check.save')}
      onSubmit={saveCheck}
      onClose={onClose}
    >
      <DateTimeField
        label={t('common.date.when')}
        hint={atField.value ? t('reminders.check.backdatedHint') : undefined}
        value={atField.value}
        onChange={atField.onChange}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('reminders.check.note')}
        placeholder={t(`reminders.check.notePlaceholder.${type}`)}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
