import type { IconName } from '@/components/Icon';
import { REMINDER_ICONS } from '@/features/common/icons';

import type { SimpleEventKind } from './props';

export const EVENT_ICONS: Record<SimpleEventKind, IconName> = {
  degrease: REMINDER_ICONS.degrease,
  fit: 'swap-horizontal',
  shelve: 'tray-arrow-down',
  replace_quick_link: 'link-variant',
  retire: 'archive-outline',
};
