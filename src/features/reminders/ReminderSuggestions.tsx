import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, StyleSheet } from 'react-native';

import type { ReminderType } from '@/api/types';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/List';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getDefaultLimits } from '@/domain/reminderDefaults';
import { REMINDER_ICONS } from '@/features/common/icons';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useRecordId } from '@/features/common/useRecordId';
import { useIsOnline, useUnit } from '@/sync/queries';
import { colors, spacing } from '@/theme';

import { describeLimits } from './describeReminder';
import { useSaveReminder } from './reminderMutations';

/** One row for each of `types`, which adds that reminder with its default limits. */
export function ReminderSuggestions({ bikeId, types }: { bikeId: string; types: ReminderType[] }) {
  return (
    <ListCard>
      {types.map((type) => (
        <SuggestionRow key={type} bikeId={bikeId} type={type} />
      ))}
    </ListCard>
  );
}

function SuggestionRow({ bikeId, type }: { bikeId: string; type: ReminderType }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const isOnline = useIsOnline();
  const id = useRecordId();
  const { mutateAsync: saveReminder, isPending } = useSaveReminder(bikeId, id);
  const name = t(`reminders.type.${type}`);
  const defaultLimits = getDefaultLimits(type, unit);
  const limits = describeLimits(defaultLimits, unit);
  const subtitle =
    type === 'degrease' ? t('reminders.suggestions.onOiledChain', { limits }) : limits;

  async function addReminder() {
    await saveReminder({ type, ...defaultLimits });
    // A toast would cover the new card.
    AccessibilityInfo.announceForAccessibility(t('reminders.suggestions.added', { name }));
  }

  return (
    <Touchable
      aria-label={t('reminders.suggestions.add', { type: name, limits: subtitle })}
      aria-busy={isPending}
      disabled={!isOnline || isPending}
      onPress={() => addReminder().catch(showErrorToast)}
    >
      <Row gap="medium" style={styles.row}>
        <IconTile icon={REMINDER_ICONS[type]} />
        <Column fill>
          <Text variant="bodyMedium">{name}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </Column>
        {isPending ? (
          <ActivityIndicator aria-hidden size="small" color={colors.brand} />
        ) : (
          <Icon name="plus-circle-outline" size={24} color="brand" />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.medium },
});
