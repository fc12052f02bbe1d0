import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { FormSheet } from '@/features/common/FormSheet';
import { useActiveSession, useSessionManager } from '@/sync/SessionContext';

const CONSEQUENCE_GROUPS = [
  {
    title: 'goes',
    icon: 'close',
    color: 'statusCritical',
    items: ['bikes', 'presets', 'identity'],
  },
  { title: 'stays', icon: 'check', color: 'statusOk', items: ['strava', 'entries'] },
] as const;

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const manager = useSessionManager();
  const session = useActiveSession();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const isConfirmed = confirmation.trim().toUpperCase() === t('settings.deletion.word');

  return (
    <FormSheet
      isCritical
      requiresConnection
      title={t('settings.deletion.title')}
      subtitle={t('settings.deletion.subtitle')}
      form={form}
      submitLabel={t('settings.deletion.confirm')}
      isSubmitDisabled={!isConfirmed}
      footerField={
        <FormTextField
          control={form.control}
          name="confirmation"
          label={t('settings.deletion.field')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      }
      onSubmit={() => manager.deleteAccount(session)}
      onClose={onClose}
    >
      {CONSEQUENCE_GROUPS.map(({ title, icon, color, items }) => (
        <Column key={title} gap="small">
          <SectionHeader title={t(`settings.deletion.${title}`)} />
          {items.map((item) => (
            <Row key={item} align="flex-start">
              <Icon name={icon} size={18} color={color} />
              <Text variant="secondary" color="textPrimary">
                {t(`settings.deletion.consequence.${item}`)}
              </Text>
            </Row>
          ))}
        </Column>
      ))}
    </FormSheet>
  );
}
