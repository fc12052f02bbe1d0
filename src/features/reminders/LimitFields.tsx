import type { PropsWithChildren } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { Row } from '@/components/Layout';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { DistanceField } from '@/features/common/DistanceField';
import { spacing } from '@/theme';

import type { ReminderForm } from './reminderSchema';

/** A limit that is switched on without a value takes the focus. */
export function LimitFields({ form }: { form: ReminderForm }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return (
    <>
      <LimitCard form={form} name="useDistance" title={t('reminders.limit.distance')}>
        <DistanceField
          isLabelHidden
          autoFocus={form.getValues('distanceM') === ''}
          control={form.control}
          name="distanceM"
          label={t('reminders.editor.distance')}
        />
      </LimitCard>
      <LimitCard form={form} name="useTime" title={t('reminders.limit.time')}>
        <FormTextField
          isLabelHidden
          autoFocus={form.getValues('days') === ''}
          control={form.control}
          name="days"
          label={t('reminders.editor.days')}
          inputMode="numeric"
          trailing={t('reminders.editor.daysUnit')}
        />
      </LimitCard>
      {errors.useTime?.message && <ErrorBanner message={errors.useTime.message} />}
    </>
  );
}

interface LimitCardProps extends PropsWithChildren {
  form: ReminderForm;
  name: 'useDistance' | 'useTime';
  title: string;
}

/** A switch above its value's field. The form keeps the value while the field is hidden. */
function LimitCard({ form, name, title, children }: LimitCardProps) {
  const { field } = useController({ control: form.control, name });

  function toggleLimit(isOn: boolean) {
    field.onChange(isOn);
    // `useTime` carries the rule that one of the two switches is on.
    void form.trigger('useTime');
  }

  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Text variant="cardTitle" color={field.value ? 'textPrimary' : 'textSecondary'}>
          {title}
        </Text>
        <Switch accessibilityLabel={title} isOn={field.value} onChange={toggleLimit} />
      </Row>
      {field.value && <View style={styles.field}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.tiny },
  field: { paddingBottom: spacing.card - spacing.tiny },
});
