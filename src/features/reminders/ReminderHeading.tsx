import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { formatReminderName } from '@/domain/displayNames';
import { joinDetails } from '@/domain/joinDetails';
import { hasPendingCheck } from '@/domain/reminderChecks';
import { findReminderChain, getReminderStatus } from '@/domain/reminderStatus';
import { REMINDER_ICONS } from '@/features/common/icons';
import { PendingTag } from '@/features/common/PendingTag';
import { usePendingWrites, useUnit } from '@/sync/queries';
import { sizes } from '@/theme';

import { describeLastDone, describeLimits } from './describeReminder';
import type { ReminderProps } from './props';

const MIN_TITLE_WIDTH = 160;

export function ReminderHeading({ bike, reminder, now }: ReminderProps & { now: Date }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const { fontScale } = useWindowDimensions();
  const pendingWrites = usePendingWrites(bike.id);
  const { type, label, isPaused } = reminder;
  const { isDue } = getReminderStatus(reminder, now);
  const activeTone = isDue ? 'due' : 'brand';
  const subtitle = isPaused
    ? describeLimits(reminder, unit)
    : joinDetails(describeLastDone(bike, reminder, now), findReminderChain(bike, type)?.label);
  return (
    <Row wrap style={styles.heading}>
      <Row gap="medium" style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <IconTile icon={REMINDER_ICONS[type]} tone={isPaused ? 'neutral' : activeTone} />
        <Column fill>
          <Text variant="cardTitle">{formatReminderName(type, label)}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </Column>
      </Row>
      {hasPendingCheck(bike, reminder, pendingWrites) && <PendingTag />}
      {isDue && <Tag tone="due" icon="clock-outline" label={t('reminders.due')} />}
      {isPaused && <Tag icon="pause" label={t('reminders.paused.tag')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, alignContent: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
});
