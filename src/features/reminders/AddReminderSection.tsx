import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { listMissingReminderTypes } from '@/domain/reminderDefaults';
import { useIsOnline } from '@/sync/queries';

import { ReminderSuggestions } from './ReminderSuggestions';

/** The types that the bike lacks, each added with one tap, and the button that opens the editor. */
export function AddReminderSection({
  bike,
  onOpenEditor,
}: {
  bike: Bike;
  onOpenEditor: () => void;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const missingTypes = listMissingReminderTypes(bike);
  return (
    <Column gap="medium">
      {missingTypes.length > 0 && (
        <>
          <SectionHeader title={t('reminders.suggestions.title')} />
          <ReminderSuggestions bikeId={bike.id} types={missingTypes} />
        </>
      )}
      <Button
        icon="plus"
        label={t('reminders.editor.add')}
        isDisabled={!isOnline}
        onPress={onOpenEditor}
      />
      {!isOnline && <Text variant="secondary">{t('reminders.suggestions.offline')}</Text>}
    </Column>
  );
}
