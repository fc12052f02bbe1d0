import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/theme';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

/** Opens once. The library's component would reset the user's selection on every render. */
function DialogPicker({ mode, value, maximumDate, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** Stays open until its field is pressed again. */
function InlinePicker({ mode, value, maximumDate, onChange }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.brand}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
