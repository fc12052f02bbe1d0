import { useController, useWatch, type Control } from 'react-hook-form';

import type { Bike } from '@/api/types';
import { ChainSetupFields } from '@/features/bikes/ChainSetupFields';
import { useBikes } from '@/sync/queries';

import type { ImportInput, ImportOutput } from './importSchema';
import { ImportTargetField } from './ImportTargetField';

interface SelectionFieldsProps {
  control: Control<ImportInput, unknown, ImportOutput>;
  index: number;
}

/** The fields of one selected Strava bike. */
export function SelectionFields({ control, index }: SelectionFieldsProps) {
  const selections = useWatch({ control, name: 'selections' });
  const {
    field: { value: linkTargetId, onChange: setLinkTargetId },
  } = useController({ control, name: `selections.${index}.linkTargetId` });
  const {
    field: { ref: chainRef, value: chain, onChange: setChain },
    formState: { errors },
  } = useController({ control, name: `selections.${index}.chain` });
  const linkableBikes = useBikes().filter((bike) => bike.id === linkTargetId || isLinkable(bike));

  function isLinkable(bike: Bike): boolean {
    const isChosen = selections.some((selection) => selection.linkTargetId === bike.id);
    return bike.role === 'owner' && bike.stravaLinkStatus === 'none' && !isChosen;
  }

  function selectTarget(bikeId: string | null) {
    setLinkTargetId(bikeId);
    // A linked bike keeps its chains, and a hidden field must not fail validation.
    if (bikeId !== null) setChain(null);
  }

  return (
    <>
      {linkableBikes.length > 0 && (
        <ImportTargetField
          linkableBikes={linkableBikes}
          value={linkTargetId}
          onChange={selectTarget}
        />
      )}
      {linkTargetId === null && (
        <ChainSetupFields
          value={chain}
          onChange={setChain}
          distanceError={errors.selections?.[index]?.chain?.distanceSinceApplyM?.message}
          distanceInputRef={chainRef}
        />
      )}
    </>
  );
}
