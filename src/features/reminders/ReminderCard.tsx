import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { formatReminderName } from '@/domain/displayNames';
import { getReminderStatus } from '@/domain/reminderStatus';
import { spacing } from '@/theme';

import { describePauseReason } from './describeReminder';
import type { ReminderProps } from './props';
import { ReminderHeading } from './ReminderHeading';
import { ReminderProgress } from './ReminderProgress';
import { ReminderSummary } from './ReminderSummary';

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
  const isNarrow = useIsNarrow();
  const { isDue } = getReminderStatus(reminder, now);
  const name = formatReminderName(reminder.type, reminder.label);
  const buttons = (
    <>
      <IconButton
        isOutlined
        icon="calendar-edit-outline"
        accessibilityLabel={t('reminders.check.withDetailsNamed', { name })}
        onPress={onCheckWithDetails}
      />
      <Button
        isCompact
        variant={isDue ? 'tinted' : 'outlined'}
        icon="check"
        label={t('reminders.check.done')}
        accessibilityLabel={t('reminders.check.doneNamed', { name })}
        onPress={onCheck}
        style={isNarrow && styles.wideDoneButton}
      />
    </>
  );

  // A tap anywhere calls `onOpen`. Only the heading is a control, so that none contains another.
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} onPress={onOpen}>
      <Card testID="reminder-card" tone={isDue ? 'due' : undefined} style={styles.card}>
        <Touchable accessibilityHint={t(`reminders.openHint.${bike.role}`)} onPress={onOpen}>
          <ReminderHeading bike={bike} reminder={reminder} now={now} />
        </Touchable>
        {reminder.isPaused ? (
          <Text variant="secondary">{describePauseReason(bike)}</Text>
        ) : (
          <>
            <ReminderProgress reminder={reminder} now={now} />
            <Row wrap={isNarrow}>
              <Column fill={!isNarrow} style={isNarrow && styles.wideSummary}>
                <ReminderSummary bike={bike} reminder={reminder} now={now} />
              </Column>
              {buttons}
            </Row>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing.medium },
  // On a narrow screen both buttons share the line below the summary.
  wideSummary: { width: '100%' },
  wideDoneButton: { flexGrow: 1 },
});
