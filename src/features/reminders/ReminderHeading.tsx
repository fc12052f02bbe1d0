import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatReminderName } from '@/domain/displayNames';
import { hasPendingCheck } from '@/domain/reminderChecks';
import { findReminderChain, getReminderStatus } from '@/domain/reminderStatus';
import { joinDetails } from '@/features/chains/describeChain';
import { REMINDER_ICONS } from '@/features/common/icons';
import { PendingTag } from '@/features/common/PendingTag';
import { usePendingWrites, useUnit } from '@/sync/queries';

import { describeLastDone, describeLimits } from './describeReminder';
import type { ReminderProps } from './props';

export function ReminderHeading({ bike, reminder, now }: ReminderProps & { now: Date }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const pendingWrites = usePendingWrites(bike.id);
  const { type, label, isPaused } = reminder;
  const { isDue } = getReminderStatus(reminder, now);
  const activeTone = isDue ? 'due' : 'brand';
  const subtitle = isPaused
    ? describeLimits(reminder, unit)
    : joinDetails(describeLastDone(reminder, now), findReminderChain(bike, type)?.label);
  return (
    <Row style={styles.heading}>
      <IconTile icon={REMINDER_ICONS[type]} tone={isPaused ? 'neutral' : activeTone} />
      <Column fill>
        <Row wrap style={styles.title}>
          <Text variant="cardTitle">{formatReminderName(type, label)}</Text>
          {isDue && <Tag tone="due" icon="clock-outline" label={t('reminders.due')} />}
          {isPaused && <Tag icon="pause" label={t('reminders.paused.tag')} />}
          {hasPendingCheck(bike, reminder, pendingWrites) && <PendingTag />}
        </Row>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 10 },
  title: { columnGap: 6, rowGap: 2 },
});
