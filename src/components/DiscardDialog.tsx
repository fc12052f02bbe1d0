import { useTranslation } from 'react-i18next';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

/** Asks before unsaved input is lost. */
export function DiscardDialog(props: Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'>) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isCritical
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...props}
    />
  );
}
