import type { Bike } from '@/api/types';
import { Tag } from '@/components/Tag';

import { useDueRemindersLabel } from './useDueRemindersLabel';

/** Renders nothing when no reminder is due. */
export function DueRemindersTag({ bike }: { bike: Bike }) {
  const label = useDueRemindersLabel(bike);
  return label ? <Tag tone="due" icon="bell-outline" label={label} /> : null;
}
