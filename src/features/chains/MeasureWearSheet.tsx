import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '@/components/DateTimeField';
import { createPercentSchema } from '@/domain/chainSchemas';
import { joinDetails } from '@/domain/joinDetails';
import { WEAR_PERCENT_RANGE } from '@/domain/limits';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useLogEvents } from '@/features/common/useLogEvents';

import { PercentField } from './PercentField';
import type { ChainSheetProps } from './props';

const GAUGE_READINGS = [0, 0.25, 0.5, 0.75];

export function MeasureWearSheet({ bike, chain, onClose }: ChainSheetProps) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const logEvents = useLogEvents(bike.id);
  const schema = z.object({
    wearPercent: createPercentSchema(WEAR_PERCENT_RANGE),
    at: z.date().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { wearPercent: '', at: null },
  });
  const { field: atField } = useController({ control: form.control, name: 'at' });
  const readings = [...new Set([...GAUGE_READINGS, chain.wearLimitPercent])].sort((a, b) => a - b);

  function saveMeasurement({ wearPercent, at }: z.output<typeof schema>) {
    return logEvents(
      [{ kind: 'measure_wear', chainId: chain.id, wearPercent, at: at?.toISOString() }],
      t('chains.wear.saved', { chain: chain.label, percent: wearPercent }),
    );
  }

  return (
    <FormSheet
      title={t('chains.wear.sheetTitle')}
      subtitle={joinDetails(chain.label, bikeName)}
      form={form}
      submitLabel={t('chains.wear.save')}
      onSubmit={saveMeasurement}
      onClose={onClose}
    >
      <PercentField
        control={form.control}
        name="wearPercent"
        label={t('chains.wear.field')}
        hint={t('chains.wear.limitHint', { percent: chain.wearLimitPercent })}
        suggestionsLabel={t('chains.wear.readings')}
        suggestions={readings.map((percent) => ({
          value: String(percent),
          label: t('chains.wear.percent', { percent }),
        }))}
      />
      <DateTimeField
        label={t('common.date.when')}
        value={atField.value}
        onChange={atField.onChange}
      />
    </FormSheet>
  );
}
