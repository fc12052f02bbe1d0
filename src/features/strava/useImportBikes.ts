import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { useCreateBike, useLinkBike } from '@/features/bikes/bikeMutations';

import type { ImportSelection } from './importSchema';

/** Imports the selections in order and stops at the first failure. Those before it stay imported. */
export function useImportBikes() {
  const { t } = useTranslation();
  const createMutation = useCreateBike();
  const linkMutation = useLinkBike();
  const [lastAttempt, setLastAttempt] = useState<ImportSelection | null>(null);

  async function importSelections(selections: ImportSelection[]) {
    for (const selection of selections) {
      setLastAttempt(selection);
      const { stravaGearId, name, newBikeId, chain, linkTargetId } = selection;
      if (linkTargetId) await linkMutation.mutateAsync({ bikeId: linkTargetId, stravaGearId });
      else if (chain) {
        await createMutation.mutateAsync({ id: newBikeId, name, stravaGearId, chain });
      }
    }
    showToast({ message: t('strava.import.saved', { count: selections.length }) });
  }

  const { mutate, error, isPending, isSuccess } = useMutation({ mutationFn: importSelections });
  const failure = error && lastAttempt && { selection: lastAttempt, error };
  return { importBikes: mutate, failure, isPending, isSuccess };
}
