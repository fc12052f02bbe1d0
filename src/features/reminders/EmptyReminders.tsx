import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { IconTile } from '@/components/IconTile';
import { EmptyCard } from '@/components/StateCards';
import { useOwnerName } from '@/features/common/useDisplayNames';

export function EmptyReminders({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const owner = useOwnerName(bike);
  return (
    <EmptyCard
      graphic={<IconTile icon="bell-outline" />}
      title={t('reminders.empty.title')}
      message={t(`reminders.empty.${bike.role}`, { owner })}
    />
  );
}
