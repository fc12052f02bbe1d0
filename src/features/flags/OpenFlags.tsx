import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike, Flag } from '@/api/types';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { ListCard, ListRow } from '@/components/List';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatDay } from '@/domain/dates';
import { formatPersonName } from '@/domain/displayNames';
import { PendingTag } from '@/features/common/PendingTag';
import { useNicknames, usePendingWrites } from '@/sync/queries';

import { useResolveFlag } from './useResolveFlag';

/** More would push the fitted chain off the screen. */
const COLLAPSED_FLAG_COUNT = 2;
/** Longer text takes the card's full width, with Resolve below it. */
const MAX_INLINE_TEXT_LENGTH = 48;

/** The bike's open flags, newest first. Renders nothing when there are none. */
export function OpenFlags({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (bike.flags.length === 0) return null;

  const overflowCount = bike.flags.length - COLLAPSED_FLAG_COUNT;
  const visibleFlags = isExpanded ? bike.flags : bike.flags.slice(0, COLLAPSED_FLAG_COUNT);
  return (
    <Column gap="medium">
      {visibleFlags.map((flag) => (
        <FlagCard key={flag.id} flag={flag} />
      ))}
      {overflowCount > 0 && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('flags.showFewer') : t('flags.showMore', { count: overflowCount })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

function FlagCard({ flag }: { flag: Flag }) {
  const { t } = useTranslation();
  const now = useNow();
  const nicknames = useNicknames();
  const resolveFlag = useResolveFlag(flag.bikeId);
  const isPending = usePendingWrites(flag.bikeId).some((write) => write.id === flag.id);
  const name = formatPersonName(flag.raisedBy, flag.raisedByName, nicknames);
  return (
    <ListCard tone="critical">
      <ListRow
        isContentSized={flag.text.length > MAX_INLINE_TEXT_LENGTH}
        leading={<IconTile icon="flag-outline" tone="critical" />}
        title={flag.text}
        subtitle={
          <Column gap="tiny" align="flex-start">
            <Text variant="secondary">
              {t('flags.byline', { name, day: formatDay(flag.at, now) })}
            </Text>
            {isPending && <PendingTag />}
          </Column>
        }
        trailing={
          <Button
            isCompact
            label={t('flags.resolve')}
            accessibilityLabel={t('flags.resolveNamed', { text: flag.text })}
            onPress={() => resolveFlag(flag.id)}
          />
        }
      />
    </ListCard>
  );
}
