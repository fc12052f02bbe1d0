import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Bike, DistanceUnit, Nickname, ServiceEvent } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatEventTitle } from '@/domain/eventTitles';
import { formatDistance } from '@/domain/units';
import { PendingTag } from '@/features/common/PendingTag';
import { useResolveFlag } from '@/features/flags/useResolveFlag';
import { colors, spacing } from '@/theme';

import { formatEventByline, getEventAppearance, getEventNote } from './describeEvent';
import { SwipeToRemove } from './SwipeToRemove';
import type { EntryStatus, TimelineEntry } from './timelineEntries';

const MIN_TITLE_WIDTH = 110;

interface EntryContentProps {
  event: ServiceEvent;
  status: EntryStatus;
  bike: Bike;
  unit: DistanceUnit;
  nicknames: Nickname[];
}

interface TimelineRowProps extends TimelineEntry, EntryContentProps {
  dayLabel: string;
  isRemovable: boolean;
  onOpen: (eventId: string) => void;
  onRemove: (eventId: string) => void;
}

/** One entry. The rows of a day join into one card, yet each is a list item of its own. */
export const TimelineRow = memo(function TimelineRow({
  dayLabel,
  isFirstOfDay,
  isLastOfDay,
  isRemovable,
  onOpen,
  onRemove,
  ...contentProps
}: TimelineRowProps) {
  const { event, status, bike, unit } = contentProps;
  const title = formatEventTitle(event, bike, unit);
  const isRemoved = status === 'pending_removal';
  const content = <EntryContent {...contentProps} />;

  // A swiped row becomes a card of its own, and the end of the drag is not a press.
  const renderCard = (isSwiped: boolean) => (
    <Card
      style={[
        styles.card,
        !isSwiped && !isFirstOfDay && styles.openTop,
        !isSwiped && !isLastOfDay && styles.openBottom,
      ]}
    >
      {!isSwiped && !isFirstOfDay && <Divider />}
      {isRemoved ? (
        content
      ) : (
        <Touchable onPress={isSwiped ? undefined : () => onOpen(event.id)}>{content}</Touchable>
      )}
      {bike.flags.some(({ id }) => id === event.id) && (
        <ResolveButton flagEvent={event} text={title} />
      )}
    </Card>
  );

  return (
    <Column gap="small" style={isLastOfDay && styles.lastOfDay}>
      {isFirstOfDay && <SectionHeader title={dayLabel} />}
      <SwipeToRemove
        title={title}
        isEnabled={isRemovable && !isRemoved}
        onRemove={() => onRemove(event.id)}
      >
        {renderCard}
      </SwipeToRemove>
    </Column>
  );
});

function EntryContent({ event, status, bike, unit, nicknames }: EntryContentProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { icon, tone } = getEventAppearance(event);
  const isRemoved = status === 'pending_removal';
  const note = isRemoved ? null : getEventNote(event);
  return (
    <Row gap="medium" align="flex-start" style={styles.content}>
      <IconTile icon={icon} tone={isRemoved ? 'neutral' : tone} />
      <Column fill>
        <Row wrap gap="tiny" justify="space-between" align="flex-start">
          <Row wrap gap="tiny" style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <Text variant="bodyMedium" style={isRemoved && styles.removedTitle}>
              {formatEventTitle(event, bike, unit)}
            </Text>
            {status !== 'synced' && <PendingTag />}
          </Row>
          <Text variant="secondary" style={styles.odometer}>
            {formatDistance(event.odometerM, unit)}
          </Text>
        </Row>
        <Text variant="secondary">
          {isRemoved
            ? t('timeline.remove.removed')
            : formatEventByline(event, bike, unit, nicknames)}
        </Text>
        {note && (
          <Text variant="secondary" color="textPrimary" style={styles.note}>
            {note}
          </Text>
        )}
      </Column>
    </Row>
  );
}

function ResolveButton({ flagEvent, text }: { flagEvent: ServiceEvent; text: string }) {
  const { t } = useTranslation();
  const resolveFlag = useResolveFlag(flagEvent.bikeId);
  return (
    <Button
      isCompact
      variant="tinted"
      icon="check"
      label={t('flags.resolve')}
      accessibilityLabel={t('flags.resolveNamed', { text })}
      onPress={() => resolveFlag(flagEvent.id)}
      style={styles.resolve}
    />
  );
}

const styles = StyleSheet.create({
  lastOfDay: { paddingBottom: spacing.medium },
  card: { gap: 0, paddingVertical: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: {
    paddingBottom: 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  content: { paddingVertical: spacing.medium },
  title: { flexGrow: 1, maxWidth: '100%', paddingRight: spacing.tiny, paddingBottom: 2 },
  removedTitle: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  odometer: { marginTop: 2, fontVariant: ['tabular-nums'] },
  note: {
    marginTop: 6,
    paddingLeft: spacing.small,
    borderLeftWidth: 2,
    borderLeftColor: colors.brandMuted,
  },
  // Aligned with the text beside the icon tile.
  resolve: { alignSelf: 'flex-start', marginLeft: 50, marginBottom: spacing.medium },
});
