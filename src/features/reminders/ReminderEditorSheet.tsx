import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Bike, Reminder, ReminderType } from '@/api/types';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listMissingReminderTypes, REMINDER_TYPES } from '@/domain/reminderDefaults';
import { findReminderChain } from '@/domain/reminderStatus';
import { FormSheet } from '@/features/common/FormSheet';
import { REMINDER_ICONS } from '@/features/common/icons';
import { useRecordId } from '@/features/common/useRecordId';
import { useUnit } from '@/sync/queries';

import { DeleteReminderDialog } from './DeleteReminderDialog';
import { LastDoneFields } from './LastDoneFields';
import { LimitFields } from './LimitFields';
import { PausedBanner } from './PausedBanner';
import { changeReminderType, getInitialValues, type EditorContext } from './reminderForm';
import { useSaveReminder } from './reminderMutations';
import { createReminderSchema, type ReminderForm } from './reminderSchema';

interface ReminderEditorSheetProps {
  bike: Bike;
  /** The reminder to edit. Without it, the sheet creates one. */
  reminder?: Reminder;
  onClose: () => void;
}

export function ReminderEditorSheet({ bike, reminder, onClose }: ReminderEditorSheetProps) {
  const { t } = useTranslation();
  const unit = useUnit();
  const id = useRecordId(reminder?.id);
  // Read once, so that a sync during the edit does not make an untouched field count as edited.
  const [context] = useState<EditorContext>({ bike, reminder, unit });
  const [isDeleting, setIsDeleting] = useState(false);
  const { mutateAsync: saveReminder } = useSaveReminder(bike.id, id);
  const initialType = reminder?.type ?? listMissingReminderTypes(bike)[0] ?? REMINDER_TYPES[0];
  const form: ReminderForm = useForm({
    resolver: (values, ...resolverArguments) =>
      zodResolver(createReminderSchema(values, context, new Date()))(values, ...resolverArguments),
    defaultValues: getInitialValues(initialType, context),
  });
  const type = useWatch({ control: form.control, name: 'type' });

  function selectType(nextType: ReminderType) {
    const values = changeReminderType(form.getValues(), nextType, context);
    form.reset(values, { keepDefaultValues: true });
  }

  return (
    <FormSheet
      requiresConnection
      title={t(reminder ? 'reminders.editor.editTitle' : 'reminders.editor.addTitle')}
      subtitle={t('reminders.editor.subtitle')}
      form={form}
      submitLabel={t('reminders.editor.save')}
      onSubmit={saveReminder}
      onClose={onClose}
    >
      <SegmentedControl
        variant="chips"
        accessibilityLabel={t('reminders.editor.type')}
        options={REMINDER_TYPES.map((value) => ({
          value,
          label: t(`reminders.shortType.${value}`),
          icon: REMINDER_ICONS[value],
        }))}
        selection={type}
        onSelect={selectType}
      />
      {type === 'degrease' && !findReminderChain(bike, type) && <PausedBanner bike={bike} />}
      <LimitFields form={form} />
      <LastDoneFields form={form} bike={context.bike} type={type} />
      <FormTextField
        control={form.control}
        name="label"
        label={t('reminders.editor.label')}
        placeholder={t('reminders.editor.labelPlaceholder')}
        enterKeyHint="done"
      />
      {reminder && (
        <Button
          variant="critical"
          icon="trash-can-outline"
          label={t('reminders.editor.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {reminder && isDeleting && (
        <DeleteReminderDialog
          reminder={reminder}
          onDeleted={onClose}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
