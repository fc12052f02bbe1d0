import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preset } from '@/api/types';
import { NoticeDialog } from '@/components/NoticeDialog';
import { showToast } from '@/components/Toast';
import { findChainPreset } from '@/domain/chainStatus';
import { listPresetChoices } from '@/domain/presets';
import { showErrorToast } from '@/features/common/showErrorToast';
import { useOfflineReason } from '@/features/common/useOfflineReason';
import { PresetPickerSheet } from '@/features/presets/PresetPickerSheet';
import { usePresets } from '@/sync/queries';

import { useUpdateChain } from './chainMutations';
import type { ChainSheetProps } from './props';

/** Assigns a preset to the chain as soon as one is picked. */
export function ChainPresetSheet({ bike, chain, onClose }: ChainSheetProps) {
  const { t } = useTranslation();
  const ownPresets = usePresets();
  const updateMutation = useUpdateChain(chain);
  // Read once, so that a lost connection does not discard a preset that is being typed.
  const [offlineReason] = useState(useOfflineReason());

  function assignPreset({ id, name }: Preset) {
    if (id === chain.presetId) return;
    const message = t('chains.preset.saved', { chain: chain.label, preset: name });
    updateMutation.mutateAsync({ presetId: id }).then(() => showToast({ message }), showErrorToast);
  }

  if (offlineReason) {
    const title = t(chain.presetId ? 'chains.preset.change' : 'chains.preset.set');
    return <NoticeDialog title={title} message={offlineReason} onClose={onClose} />;
  }
  return (
    <PresetPickerSheet
      kind={chain.kind}
      initialChoices={listPresetChoices(chain.kind, ownPresets, bike)}
      selection={findChainPreset(bike, chain)}
      onSelect={assignPreset}
      onClose={onClose}
    />
  );
}
