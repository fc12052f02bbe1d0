import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Preset } from '@/api/types';
import { showToast } from '@/components/Toast';
import { countChains, listPresetUsages } from '@/domain/presets';
import { RequestDialog } from '@/features/common/RequestDialog';
import { useBikes } from '@/sync/queries';

import { useDeletePreset } from './presetMutations';
import { PresetUsageList } from './PresetUsageList';

interface DeletePresetDialogProps {
  preset: Preset;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePresetDialog({ preset, onDeleted, onClose }: DeletePresetDialogProps) {
  const { t } = useTranslation();
  const bikes = useBikes();
  // Read once, because the deletion empties the list before the dialog closes.
  const [usages] = useState(() => listPresetUsages(preset.id, bikes));
  const { mutateAsync } = useDeletePreset();

  async function deletePreset() {
    await mutateAsync(preset.id);
    showToast({ message: t('presets.deletion.done', { name: preset.name }) });
    onDeleted();
  }

  return (
    <RequestDialog
      isCritical
      title={t('presets.deletion.title', { name: preset.name })}
      message={t('presets.deletion.message', { count: countChains(usages) })}
      confirmLabel={t('common.delete')}
      onConfirm={deletePreset}
      onClose={onClose}
    >
      {usages.length > 0 && <PresetUsageList usages={usages} />}
    </RequestDialog>
  );
}
