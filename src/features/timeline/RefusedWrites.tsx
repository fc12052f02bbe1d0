import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeErrorCode } from '@/api/errors';
import type { Bike } from '@/api/types';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/List';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatDay, formatTime } from '@/domain/dates';
import { findBlockingEvent } from '@/domain/eventRemoval';
import { formatWriteTitle } from '@/domain/eventTitles';
import { joinDetails } from '@/domain/joinDetails';
import type { PendingWrite } from '@/domain/pendingWrites/types';
import { useAccount } from '@/sync/queries';
import { spacing } from '@/theme';

import { formatEventReference } from './describeEvent';

interface RefusedWritesProps {
  /** With every loaded event in `events`. */
  bike: Bike;
  writes: PendingWrite[];
  onDiscard: (writeId: string) => void;
}

/** The top of the timeline, so that a refusal is in view whatever its date. */
export function RefusedWrites({ bike, writes, onDiscard }: RefusedWritesProps) {
  const { t } = useTranslation();
  const now = useNow();
  const account = useAccount();

  function describeReason(write: PendingWrite): string {
    const event =
      write.type === 'remove_event' && bike.events.find(({ id }) => id === write.eventId);
    const blockingEvent = event && findBlockingEvent(bike.events, event);
    if (!blockingEvent) return describeErrorCode(write.errorCode ?? 'unexpected');
    const entry = formatEventReference(blockingEvent, bike, account.user.unit, now);
    return t('timeline.blocked.message', { entry });
  }

  function renderRow(write: PendingWrite) {
    const title = formatWriteTitle(write, bike, account);
    const at = (write.type === 'create_event' && write.event.at) || write.createdAt;
    return (
      <Row key={write.id} gap="medium" align="flex-start" style={styles.row}>
        <IconTile icon="cloud-alert-outline" tone="critical" />
        <Column fill gap="small" align="flex-start">
          <Column style={styles.text}>
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="secondary">{joinDetails(formatDay(at, now), formatTime(at))}</Text>
            <Text variant="secondary" color="statusCritical">
              {describeReason(write)}
            </Text>
          </Column>
          <Button
            isCompact
            icon="close"
            label={t('timeline.refused.discard')}
            accessibilityLabel={t('timeline.refused.discardNamed', { title })}
            onPress={() => onDiscard(write.id)}
          />
        </Column>
      </Row>
    );
  }

  return (
    <Column gap="small">
      <SectionHeader title={t('timeline.refused.section')} />
      <ListCard tone="critical">{writes.map(renderRow)}</ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.medium },
  text: { alignSelf: 'stretch' },
});
