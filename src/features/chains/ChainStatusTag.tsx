import { useTranslation } from 'react-i18next';

import type { Chain } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import type { ChainStatus } from '@/domain/chainStatus';
import type { Tone } from '@/theme';

export const CHAIN_STATUS_APPEARANCES: Record<ChainStatus, { tone: Tone; icon: IconName }> = {
  on_track: { tone: 'ok', icon: 'check' },
  due: { tone: 'due', icon: 'clock-outline' },
  overdue: { tone: 'critical', icon: 'alert-circle-outline' },
  no_preset: { tone: 'neutral', icon: 'bell-off-outline' },
  ready: { tone: 'ok', icon: 'check' },
  used: { tone: 'neutral', icon: 'circle-half-full' },
  retired: { tone: 'neutral', icon: 'archive-outline' },
};

export function ChainStatusTag({ chain, status }: { chain: Chain; status: ChainStatus }) {
  const { t } = useTranslation();
  const label =
    status === 'due' ? t(`chains.status.due.${chain.kind}`) : t(`chains.status.${status}`);
  return <Tag label={label} {...CHAIN_STATUS_APPEARANCES[status]} />;
}
