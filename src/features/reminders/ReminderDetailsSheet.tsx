import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/List';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatDay } from '@/domain/dates';
import { formatReminderName } from '@/domain/displayNames';
import { findReminderChain, getReminderStatus } from '@/domain/reminderStatus';
import { useOwnerName } from '@/features/common/useDisplayNames';
import { useUnit } from '@/sync/queries';
import { spacing } from '@/theme';

import { describeLimits } from './describeReminder';
import { PausedBanner } from './PausedBanner';
import type { ReminderSheetProps } from './props';
import { ReminderProgress } from './ReminderProgress';
import { ReminderSummary } from './ReminderSummary';

/** The editor's values, read-only, for a helper. */
export function ReminderDetailsSheet({ bike, reminder, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const unit = useUnit();
  const owner = useOwnerName(bike);
  const sheetRef = useRef<SheetHandle>(null);
  const chain = findReminderChain(bike, reminder.type);
  const distanceLimit = reminder.useDistance
    ? describeLimits({ ...reminder, useTime: false }, unit)
    : t('reminders.limit.off');
  const timeLimit = reminder.useTime
    ? describeLimits({ ...reminder, useDistance: false }, unit)
    : t('reminders.limit.off');

  return (
    <Sheet
      ref={sheetRef}
      title={formatReminderName(reminder.type, reminder.label)}
      subtitle={t('reminders.details.subtitle', { owner })}
      footer={<Button label={t('common.close')} onPress={() => sheetRef.current?.close()} />}
      onClose={onClose}
    >
      {reminder.isPaused ? (
        <PausedBanner bike={bike} />
      ) : (
        <Card tone={getReminderStatus(reminder, now).isDue ? 'due' : undefined}>
          <ReminderSummary bike={bike} reminder={reminder} now={now} />
          <ReminderProgress reminder={reminder} now={now} />
        </Card>
      )}
      <ListCard>
        <DetailRow label={t('reminders.limit.distance')} value={distanceLimit} />
        <DetailRow label={t('reminders.limit.time')} value={timeLimit} />
        {!reminder.isPaused && (
          <DetailRow
            label={t('reminders.editor.lastDone')}
            value={formatDay(reminder.lastDoneAt, now)}
          />
        )}
        {chain && <DetailRow label={t('reminders.details.chain')} value={chain.label} />}
      </ListCard>
    </Sheet>
  );
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row wrap accessible justify="space-between" style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyMedium">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingVertical: spacing.medium },
});
