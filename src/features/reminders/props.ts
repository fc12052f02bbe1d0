import type { Bike, Reminder } from '@/api/types';

export interface ReminderProps {
  bike: Bike;
  reminder: Reminder;
}

export interface ReminderSheetProps extends ReminderProps {
  onClose: () => void;
}
