import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/Tag';

export function ImportedTag() {
  const { t } = useTranslation();
  return <Tag tone="ok" icon="check" label={t('strava.bikeList.imported')} />;
}
