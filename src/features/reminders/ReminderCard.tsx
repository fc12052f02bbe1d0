import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FadingDivider } from '@/components/Divider';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatReminderName } from '@/domain/displayNames';
import { getReminderStatus } from '@/domain/reminderStatus';
import { sizes, spacing } from '@/theme';

import { describePauseReason } from './describeReminder';
import type { ReminderProps } from './props';
import { ReminderHeading } from './ReminderHeading';
import { ReminderProgress } from './ReminderProgress';
import { ReminderSummary } from './ReminderSummary';

const MIN_HEADING_WIDTH = 150;

interface ReminderCardProps extends ReminderProps {
  now: Date;
  onOpen: () => void;
  onCheck: () => void;
  onCheckWithDetails: () => void;
}

export function ReminderCard({
  bike,
  reminder,
  now,
  onOpen,
  onCheck,
  onCheckWithDetails,
}: ReminderCardProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { isDue } = getReminderStatus(reminder, now);
  const name = formatReminderName(reminder.type, reminder.label);

  // A tap anywhere calls `onOpen`. Only the heading is a control, so that none contains another.
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={onOpen}>
      <Card testID="reminder-card" tone={isDue ? 'due' : undefined} style={styles.card}>
        <Row wrap>
          <Touchable
            accessibilityHint={t(`reminders.openHint.${bike.role}`)}
            onPress={onOpen}
            style={[styles.heading, { flexBasis: MIN_HEADING_WIDTH * fontScale }]}
          >
            <ReminderHeading bike={bike} reminder={reminder} now={now} />
          </Touchable>
          {!reminder.isPaused && (
            <Button
              isCompact
              variant={isDue ? 'tinted' : 'outlined'}
              icon="check"
              label={t('reminders.check.done')}
              accessibilityLabel={t('reminders.check.doneNamed', { name })}
              onPress={onCheck}
              style={styles.doneButton}
            />
          )}
        </Row>
        {reminder.isPaused ? (
          <Text variant="secondary">{describePauseReason(bike)}</Text>
        ) : (
          <>
            <ReminderProgress reminder={reminder} now={now} />
            <FadingDivider />
            <Row wrap justify="space-between" style={styles.footer}>
              <ReminderSummary bike={bike} reminder={reminder} now={now} />
              <Button
                variant="text"
                icon="calendar-check-outline"
                label={t('reminders.check.withDetails')}
                accessibilityLabel={t('reminders.check.withDetailsNamed', { name })}
                onPress={onCheckWithDetails}
              />
            </Row>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: spacing.medium },
  // On a shared line the heading takes nearly all of the free space; alone, the button fills its line.
  heading: {
    flexGrow: 1000,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  doneButton: { flexGrow: 1 },
  footer: { rowGap: 0, marginVertical: -spacing.tiny },
});
