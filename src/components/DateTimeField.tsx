import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  BACKDATED_HOURS,
  combineDayAndTime,
  formatDay,
  formatTime,
  getDefaultInstant,
} from '@/domain/dates';
import { useServices } from '@/services/ServicesContext';

import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { SelectButton } from './SelectButton';
import { useNow } from './useNow';

type PickerMode = 'date' | 'time';

interface DateTimeFieldProps extends FieldProps {
  /** Null means the moment of saving. */
  value: Date | null;
  onChange: (value: Date | null) => void;
  /** Chooses the default time on an earlier day. */
  entryType?: keyof typeof BACKDATED_HOURS;
  isTimeHidden?: boolean;
}

/** An instant that is not in the future. */
export function DateTimeField({
  value,
  onChange,
  entryType = 'service',
  isTimeHidden,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [mode, setMode] = useState<PickerMode | null>(null);
  const { label } = fieldProps;

  function togglePicker(pressedMode: PickerMode) {
    void KeyboardController.dismiss();
    setMode(mode === pressedMode ? null : pressedMode);
  }

  function applyPickedValue(picked: Date) {
    if (mode === 'date') {
      onChange(getDefaultInstant(picked, BACKDATED_HOURS[entryType], new Date()));
    } else onChange(combineDayAndTime(value ?? now, picked, new Date()));
  }

  return (
    <Field {...fieldProps}>
      <Row wrap align="stretch">
        <SelectButton
          label={t('common.date.dateOf', { label })}
          value={formatDay(value ?? now, now)}
          icon="calendar-outline"
          isExpanded={mode === 'date'}
          onPress={() => togglePicker('date')}
          style={styles.date}
        />
        {!isTimeHidden && (
          <SelectButton
            label={t('common.date.timeOf', { label })}
            value={value ? formatTime(value) : t('common.date.now')}
            icon="clock-outline"
            isExpanded={mode === 'time'}
            onPress={() => togglePicker('time')}
            style={styles.time}
          />
        )}
      </Row>
      {mode && (
        <DateTimePicker
          key={mode}
          mode={mode}
          value={value ?? now}
          maximumDate={now}
          onChange={applyPickedValue}
          onClose={() => setMode(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 4 },
  time: { flexGrow: 1 },
});
