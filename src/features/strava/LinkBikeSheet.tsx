import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Banner } from '@/components/Banner';
import { CheckboxRow } from '@/components/CheckboxRow';
import { Column } from '@/components/Layout';
import { showToast } from '@/components/Toast';
import { formatDistance } from '@/domain/units';
import { useLinkBike } from '@/features/bikes/bikeMutations';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useUnit } from '@/sync/queries';

import { ImportedTag } from './ImportedTag';
import { StravaBikesFallback } from './StravaBikesFallback';
import { useStravaBikes } from './useStravaBikes';

export function LinkBikeSheet({ bike, onClose }: { bike: Bike; onClose: () => void }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const name = useBikeName(bike);
  const query = useStravaBikes();
  const linkMutation = useLinkBike();
  const form = useForm({ defaultValues: { stravaGearId: '' } });
  const { field } = useController({ control: form.control, name: 'stravaGearId' });

  async function saveLink({ stravaGearId }: { stravaGearId: string }) {
    await linkMutation.mutateAsync({ bikeId: bike.id, stravaGearId });
    showToast({ message: t('strava.link.saved', { name }) });
  }

  return (
    <FormSheet
      requiresConnection
      title={t('strava.link.title')}
      subtitle={name}
      form={form}
      submitLabel={t('strava.link.save')}
      isSubmitDisabled={field.value === ''}
      onSubmit={saveLink}
      onClose={onClose}
    >
      {query.bikes?.length ? (
        <>
          <Column gap="small" role="radiogroup" aria-label={t('strava.link.options')}>
            {query.bikes.map(({ id, name: gearName, distanceM, importedBikeId }) => (
              <CheckboxRow
                key={id}
                role="radio"
                label={gearName}
                description={formatDistance(distanceM, unit)}
                isChecked={field.value === id}
                isDisabled={importedBikeId !== null}
                trailing={importedBikeId !== null && <ImportedTag />}
                onChange={() => field.onChange(id)}
              />
            ))}
          </Column>
          <Banner icon="information-outline" tone="brand" message={t('strava.link.effect')} />
        </>
      ) : (
        <StravaBikesFallback query={query} />
      )}
    </FormSheet>
  );
}
