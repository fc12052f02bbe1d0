import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike, ServiceEvent } from '@/api/types';
import { Button } from '@/components/Button';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatShortDate, formatTime } from '@/domain/dates';
import { canRemoveEvent } from '@/domain/eventRemoval';
import { formatEventTitle } from '@/domain/eventTitles';
import { formatDistance } from '@/domain/units';
import { useNicknames, useUser } from '@/sync/queries';

import { formatEventByline, getEventNote } from './describeEvent';

interface EntrySheetProps {
  bike: Bike;
  event: ServiceEvent;
  /** Called after `onClose`. */
  onRemove: (eventId: string) => void;
  onClose: () => void;
}

/** An entry's details, with a Remove button as the alternative to swiping. */
export function EntrySheet({ bike, event, onRemove, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { id: userId, unit } = useUser();
  const nicknames = useNicknames();
  const sheetRef = useRef<SheetHandle>(null);
  const note = getEventNote(event);
  return (
    <Sheet
      ref={sheetRef}
      title={formatEventTitle(event, bike, unit)}
      subtitle={formatEventByline(event, bike, unit, nicknames)}
      onClose={onClose}
      footer={
        canRemoveEvent(event, bike, userId) && (
          <Button
            variant="critical"
            icon="trash-can-outline"
            label={t('timeline.remove.action')}
            onPress={() => sheetRef.current?.close(() => onRemove(event.id))}
          />
        )
      }
    >
      <StatRow
        stats={[
          { label: t('timeline.sheet.date'), value: formatShortDate(event.at, now) },
          { label: t('timeline.sheet.time'), value: formatTime(event.at) },
          { label: t('timeline.sheet.odometer'), value: formatDistance(event.odometerM, unit) },
        ]}
      />
      {note && <Text>{note}</Text>}
    </Sheet>
  );
}
