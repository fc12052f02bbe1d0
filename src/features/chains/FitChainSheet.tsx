import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { DateTimeField } from '@/components/DateTimeField';
import { findFittedChain, findNextChain, listShelfChains } from '@/domain/chainStatus';
import { FormSheet } from '@/features/common/FormSheet';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useLogEvents } from '@/features/common/useLogEvents';

import { AddChainSheet } from './AddChainSheet';
import { ChainPicker } from './ChainPicker';
import type { ChainSheetProps } from './props';

/** Fits a shelf chain at a chosen time. With an empty shelf, it adds a chain instead. */
export function FitChainSheet({ bike: currentBike, onClose }: Omit<ChainSheetProps, 'chain'>) {
  // Saving changes the shelf while the sheet is still sliding out.
  const [bike] = useState(currentBike);
  const chain = findNextChain(bike);
  if (!chain) return <AddChainSheet bike={currentBike} onClose={onClose} />;
  return <FitShelfChainSheet bike={bike} chain={chain} onClose={onClose} />;
}

function FitShelfChainSheet({ bike, chain: initialChain, onClose }: ChainSheetProps) {
  const { t } = useTranslation();
  const bikeName = useBikeName(bike);
  const logEvents = useLogEvents(bike.id);
  const [chain, setChain] = useState(initialChain);
  const form = useForm<{ at: Date | null }>({ defaultValues: { at: null } });
  const { field: atField } = useController({ control: form.control, name: 'at' });
  const fittedChain = findFittedChain(bike);
  const isBackdated = atField.value !== null;

  function saveFit({ at }: { at: Date | null }) {
    const confirmation = t('chains.event.fit.saved', { chain: chain.label });
    return logEvents([{ kind: 'fit', chainId: chain.id, at: at?.toISOString() }], confirmation);
  }

  return (
    <FormSheet
      title={t('chains.fit.title')}
      subtitle={bikeName}
      form={form}
      submitLabel={t('chains.event.fit.save')}
      onSubmit={saveFit}
      onClose={onClose}
    >
      <ChainPicker
        bike={bike}
        chains={listShelfChains(bike)}
        selectedChains={[chain]}
        onSelect={setChain}
      />
      <DateTimeField
        label={t('common.date.when')}
        value={atField.value}
        onChange={atField.onChange}
      />
      <Banner
        tone="brand"
        icon="swap-horizontal"
        message={t(isBackdated ? 'chains.fit.countsBackdated' : 'chains.fit.counts', {
          chain: chain.label,
        })}
        detail={
          fittedChain && !isBackdated
            ? t('chains.fit.replaces', { chain: fittedChain.label })
            : undefined
        }
      />
    </FormSheet>
  );
}
