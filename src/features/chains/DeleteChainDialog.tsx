import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import { RequestDialog } from '@/features/common/RequestDialog';

import { useDeleteChain } from './chainMutations';
import type { ChainSheetProps } from './props';

export function DeleteChainDialog({ chain, onClose }: ChainSheetProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteChain(chain);

  async function deleteChain() {
    await deleteMutation.mutateAsync();
    showToast({ message: t('chains.delete.done', { chain: chain.label }) });
  }

  return (
    <RequestDialog
      isCritical
      title={t('chains.delete.title', { chain: chain.label })}
      message={t('chains.delete.message')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteChain}
      onClose={onClose}
    />
  );
}
