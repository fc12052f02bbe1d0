import type { ChainKind, ReminderType } from '@/api/types';
import type { IconName } from '@/components/Icon';

export const CHAIN_KIND_ICONS: Record<ChainKind, IconName> = { wax: 'fire', oil: 'water-outline' };

export const REMINDER_ICONS: Record<ReminderType, IconName> = {
  brake_pads: 'car-brake-alert',
  tires: 'tire',
  sealant: 'water-plus-outline',
  battery: 'battery-70',
  degrease: 'spray-bottle',
};
