import { useForm, useFormState, useWatch, type PathValue } from 'react-hook-form';

import type { Bike, Chain, ChainKind } from '@/api/types';
import {
  getApplicationDefaults,
  toggleChainSelection,
  type Application,
} from '@/domain/chainApplications';

interface LogValues extends Omit<Application, 'chains'> {
  kind: ChainKind;
  chainIds: string[];
}

/** The Log sheet's state. Fields that the user has not edited follow the first selected chain. */
export function useLogForm(bike: Bike, initialChain: Chain, additionalChainIds: string[]) {
  const form = useForm<LogValues>({
    defaultValues: {
      kind: initialChain.kind,
      chainIds: [initialChain.id, ...additionalChainIds],
      at: null,
      isDegreased: false,
      ...getApplicationDefaults(bike, initialChain),
    },
  });
  const { control } = form;
  const { touchedFields } = useFormState({ control });
  const { kind, chainIds, ...values } = useWatch({ control, compute: (all: LogValues) => all });

  const availableChains = [
    ...bike.chains.filter(({ state }) => state === 'fitted'),
    ...bike.chains.filter(({ state }) => state === 'shelf'),
  ];
  // A sync can retire a selected chain, or change its kind, while the sheet is open.
  const chains = chainIds.flatMap((chainId) =>
    availableChains.filter((chain) => chain.id === chainId && chain.kind === kind),
  );

  function editField<Name extends keyof LogValues>(name: Name, value: PathValue<LogValues, Name>) {
    form.setValue(name, value, { shouldDirty: true, shouldTouch: true });
  }

  function toggleChain(chain: Chain) {
    const selection = toggleChainSelection(chains, chain);
    editField(
      'chainIds',
      selection.map(({ id }) => id),
    );
    if (selection[0]) prefillFromChain(selection[0]);
  }

  function prefillFromChain(chain: Chain) {
    const { presetId, quickLinkSplit } = getApplicationDefaults(bike, chain);
    if (!touchedFields.presetId || chain.kind !== kind) form.setValue('presetId', presetId);
    if (!touchedFields.quickLinkSplit) form.setValue('quickLinkSplit', quickLinkSplit);
    form.setValue('kind', chain.kind);
  }

  const application: Application = { ...values, chains };
  return { form, kind, application, availableChains, editField, toggleChain };
}
