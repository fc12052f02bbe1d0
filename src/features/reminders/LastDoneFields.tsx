import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Bike, ReminderType } from '@/api/types';
import { DateTimeField } from '@/components/DateTimeField';
import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatDay, formatShortDate } from '@/domain/dates';
import { findReminderChain } from '@/domain/reminderStatus';
import { DistanceField } from '@/features/common/DistanceField';

import { getRideHistoryStart, isBeforeRideHistory, isLastDoneEditable } from './reminderForm';
import type { ReminderForm } from './reminderSchema';

interface LastDoneFieldsProps {
  form: ReminderForm;
  bike: Bike;
  type: ReminderType;
}

export function LastDoneFields({ form, bike, type }: LastDoneFieldsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { field, fieldState } = useController({ control: form.control, name: 'lastDoneAt' });
  const chain = findReminderChain(bike, type);

  if (chain?.lastDegreasedAt) {
    return (
      <Field
        label={t('reminders.editor.lastDone')}
        hint={t('reminders.editor.lastDoneFromTimeline', { chain: chain.label })}
      >
        <Text>{formatDay(chain.lastDegreasedAt, now)}</Text>
      </Field>
    );
  }
  if (!isLastDoneEditable(bike, type)) return null;

  return (
    <>
      <DateTimeField
        isTimeHidden
        label={t('reminders.editor.lastDone')}
        hint={chain && t('reminders.editor.lastDoneOnChain', { chain: chain.label })}
        error={fieldState.error?.message}
        value={field.value}
        onChange={field.onChange}
      />
      {isBeforeRideHistory(bike, type, field.value) && (
        <DistanceField
          control={form.control}
          name="distanceSinceDoneM"
          label={t('reminders.editor.distanceSince')}
          hint={t('reminders.editor.distanceSinceHint', {
            date: formatShortDate(getRideHistoryStart(bike, type), now),
          })}
        />
      )}
    </>
  );
}
