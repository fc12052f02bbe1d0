import { zodResolver } from '@hookform/resolvers/zod';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeError } from '@/api/errors';
import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { CheckboxRow } from '@/components/CheckboxRow';
import { Icon } from '@/components/Icon';
import { ListCard, ListRow } from '@/components/List';
import { ScreenScrollView } from '@/components/Screen';
import { formatDistance } from '@/domain/units';
import { FormExit } from '@/features/common/FormExit';
import { SaveFooter } from '@/features/common/SaveFooter';
import { useServices } from '@/services/ServicesContext';
import { useUnit } from '@/sync/queries';
import { colors } from '@/theme';

import { ImportedTag } from './ImportedTag';
import { createImportSchema } from './importSchema';
import { SelectionFields } from './SelectionFields';
import { StravaNotices } from './StravaNotices';
import { useImportBikes } from './useImportBikes';
import type { StravaBike, StravaBikeQuery } from './useStravaBikes';

export function ImportForm({ bikes, query }: { bikes: StravaBike[]; query: StravaBikeQuery }) {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const unit = useUnit();
  const { importBikes, failure, isPending, isSuccess } = useImportBikes();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createImportSchema(unit)),
    defaultValues: { selections: [] },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'selections' });
  const importableBikes = bikes.filter((bike) => bike.importedBikeId === null);
  // After a partial failure the form still holds the bikes that were imported before it.
  const selections = useWatch({ control, name: 'selections' }).filter(isImportable);

  function isImportable({ stravaGearId }: { stravaGearId: string }): boolean {
    return importableBikes.some((bike) => bike.id === stravaGearId);
  }

  function selectBike({ id, name }: StravaBike) {
    append(
      { stravaGearId: id, name, newBikeId: crypto.createUuid(), chain: null, linkTargetId: null },
      { shouldFocus: false },
    );
  }

  function getDisabledReason(): string | undefined {
    if (importableBikes.length === 0) return t('strava.import.allImported');
    if (selections.length === 0) return t('strava.import.selectionRequired');
    const incomplete = selections.find(({ chain, linkTargetId }) => !chain && !linkTargetId);
    return incomplete && t('strava.import.kindRequired', { name: incomplete.name });
  }

  function describeFailure() {
    // A request whose response was lost has succeeded if a sync then brings its bike.
    if (!failure || !isImportable(failure.selection)) return null;
    return {
      message: t('strava.import.failed', { name: failure.selection.name }),
      detail: describeError(failure.error),
    };
  }

  const footer = (
    <SaveFooter
      label={t('strava.import.save', { count: selections.length })}
      disabledReason={getDisabledReason()}
      failure={describeFailure()}
      isLoading={isPending}
      onPress={handleSubmit((values) => importBikes(values.selections.filter(isImportable)))}
    />
  );

  return (
    <ScreenScrollView
      footer={footer}
      refresh={{ isRefreshing: query.isFetching, onRefresh: query.refetch }}
    >
      <StravaNotices />
      {query.error && <ErrorBanner message={describeError(query.error)} />}
      {bikes.map((bike) => {
        if (bike.importedBikeId !== null) return <ImportedBikeCard key={bike.id} bike={bike} />;
        const index = fields.findIndex(({ stravaGearId }) => stravaGearId === bike.id);
        const isSelected = index >= 0;
        return (
          <Card
            key={bike.id}
            role="group"
            aria-label={bike.name}
            style={isSelected && styles.selected}
          >
            <CheckboxRow
              label={bike.name}
              description={formatDistance(bike.distanceM, unit)}
              isChecked={isSelected}
              onChange={(isChecked) => (isChecked ? selectBike(bike) : remove(index))}
            />
            {isSelected && <SelectionFields control={control} index={index} />}
          </Card>
        );
      })}
      <FormExit
        hasInput={selections.some(({ chain, linkTargetId }) => chain || linkTargetId)}
        isSaved={isSuccess}
      />
    </ScreenScrollView>
  );
}

function ImportedBikeCard({ bike }: { bike: StravaBike }) {
  const unit = useUnit();
  return (
    <ListCard>
      <ListRow
        leading={<Icon name="bicycle" size={24} />}
        title={bike.name}
        subtitle={formatDistance(bike.distanceM, unit)}
        trailing={<ImportedTag />}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.brand },
});
