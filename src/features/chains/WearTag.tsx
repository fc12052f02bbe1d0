import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import type { WearStatus } from '@/domain/chainWear';
import type { Tone } from '@/theme';

export const WEAR_APPEARANCES: Record<WearStatus, { tone: Tone; icon: IconName }> = {
  unmeasured: { tone: 'neutral', icon: 'help-circle-outline' },
  good: { tone: 'ok', icon: 'check' },
  near_limit: { tone: 'due', icon: 'clock-outline' },
  worn_out: { tone: 'critical', icon: 'alert-circle-outline' },
};

export function WearTag({ status }: { status: WearStatus }) {
  const { t } = useTranslation();
  return <Tag label={t(`chains.wear.status.${status}`)} {...WEAR_APPEARANCES[status]} />;
}
