import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';

import { FlagCard } from './FlagCard';
import { useResolveFlag } from './useResolveFlag';

/** More would push the fitted chain off the screen. */
const COLLAPSED_FLAG_COUNT = 2;

/** The bike's open flags, newest first. Renders nothing when there are none. */
export function OpenFlags({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const resolveFlag = useResolveFlag(bike.id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (bike.flags.length === 0) return null;

  const overflowCount = bike.flags.length - COLLAPSED_FLAG_COUNT;
  const visibleFlags = isExpanded ? bike.flags : bike.flags.slice(0, COLLAPSED_FLAG_COUNT);
  return (
    <Column gap="medium">
      {visibleFlags.map((flag) => (
        <FlagCard key={flag.id} flag={flag} onResolve={() => resolveFlag(flag.id)} />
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
