import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Bike } from '@/api/types';
import { DateTimeField } from '@/components/DateTimeField';
import { findFittedChain } from '@/domain/chainStatus';
import { createDistanceSchema } from '@/domain/fieldSchemas';
import { RIDE_DISTANCE_RANGE } from '@/domain/limits';
import { formatDistance } from '@/domain/units';
import { DistanceField } from '@/features/common/DistanceField';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useLogEvents } from '@/features/common/useLogEvents';
import { useUnit } from '@/sync/queries';

export function DistanceSheet({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const bikeName = useBikeName(bike);
  const logEvents = useLogEvents(bike.id);
  const schema = z.object({
    distanceM: createDistanceSchema({ unit, range: RIDE_DISTANCE_RANGE }),
    at: z.date().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { distanceM: '', at: null },
  });
  const { field: atField } = useController({ control: form.control, name: 'at' });
  const chain = findFittedChain(bike);
  const hint = chain
    ? t('bikes.distance.countsFor', { chain: chain.label })
    : t('bikes.distance.countsForOdometer');

  function saveDistance({ distanceM, at }: z.output<typeof schema>) {
    const confirmation = t('bikes.distance.saved', { distance: formatDistance(distanceM, unit) });
    return logEvents([{ kind: 'ride', distanceM, at: at?.toISOString() }], confirmation);
  }

  return (
    <FormSheet
      title={t('bikes.distance.title')}
      subtitle={bikeName}
      form={form}
      submitLabel={t('bikes.distance.save')}
      onSubmit={saveDistance}
      onClose={onClose}
    >
      <DistanceField
        autoFocus
        control={form.control}
        name="distanceM"
        label={t('bikes.distance.field')}
        hint={atField.value ? undefined : hint}
      />
      <DateTimeField
        label={t('common.date.when')}
        entryType="distance"
        value={atField.value}
        onChange={atField.onChange}
      />
    </FormSheet>
  );
}
