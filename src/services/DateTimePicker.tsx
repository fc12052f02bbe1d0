import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { colors } from '@/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

/** A dialog on Android, which closes with its answer; an inline control on iOS, which stays open. */
export function DateTimePicker({
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const isDialog = Platform.OS === 'android';
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      display={isDialog ? 'default' : IOS_DISPLAYS[mode]}
      themeVariant="dark"
      accentColor={colors.brand}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        if (isDialog) onClose();
        onChange(date);
      }}
    />
  );
}
