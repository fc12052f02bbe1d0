import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { colors, fonts, radii, spacing } from '@/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({ mode, value, maximumDate, onChange }: DateTimePickerProps) {
  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      max={mode === 'date' ? format(maximumDate, INPUT_FORMATS.date) : undefined}
      onChange={(event) => {
        const picked = parse(event.target.value, INPUT_FORMATS[mode], value);
        if (isValid(picked)) onChange(picked);
      }}
      style={{
        colorScheme: 'dark',
        padding: spacing.medium,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: radii.control,
        background: colors.insetBackground,
        color: colors.textPrimary,
        font: `15px ${fonts.regular}`,
      }}
    />
  );
}
