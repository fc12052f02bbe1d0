import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Reminder } from '@/api/types';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatReminderName } from '@/domain/displayNames';
import { getReminderStatus, getUsedRatio } from '@/domain/reminderStatus';
import { formatDistance, formatDistanceValue } from '@/domain/units';
import { useUnit } from '@/sync/queries';

const MIN_BAR_WIDTH = 115;

/** One bar for each enabled limit. */
export function ReminderProgress({ reminder, now }: { reminder: Reminder; now: Date }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const { distance, time } = getReminderStatus(reminder, now);
  const name = formatReminderName(reminder.type, reminder.label);
  return (
    <Row wrap gap="card" align="flex-start">
      {distance && (
        <LimitBar
          name={name}
          ratio={getUsedRatio(distance)}
          progress={t('reminders.limit.distanceProgress', {
            used: formatDistanceValue(distance.used, unit),
            limit: formatDistance(distance.limit, unit),
          })}
        />
      )}
      {time && (
        <LimitBar
          name={name}
          ratio={getUsedRatio(time)}
          progress={t('reminders.limit.timeProgress', {
            used: time.used,
            limit: t('reminders.dayCount', { count: time.limit }),
          })}
        />
      )}
    </Row>
  );
}

function LimitBar({ name, ratio, progress }: { name: string; ratio: number; progress: string }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Column style={[styles.bar, { flexBasis: MIN_BAR_WIDTH * fontScale }]}>
      <ProgressBar
        ratio={ratio}
        tone={ratio >= 1 ? 'due' : 'ok'}
        accessibilityLabel={t('reminders.limit.progressOf', { name, progress })}
      />
      <Text variant="secondary">{progress}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
