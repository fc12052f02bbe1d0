import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, type DialogContentProps } from './Dialog';

/** A message that offers no choice. Open for as long as it is mounted. */
export function NoticeDialog({
  onClose,
  ...contentProps
}: DialogContentProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...contentProps}
      onDismiss={onClose}
      actions={<Button variant="filled" label={t('common.ok')} onPress={onClose} />}
    />
  );
}
