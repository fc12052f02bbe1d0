import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';

/** Marks what is stored on this phone and has not reached the server. */
export function PendingTag() {
  const { t } = useTranslation();
  return <Tag icon="cloud-upload-outline" label={t('common.pending')} />;
}
