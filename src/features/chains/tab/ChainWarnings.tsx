import { useTranslation } from 'react-i18next';

import type { Chain } from '@/api/types';
import { InlineWarning } from '@/components/InlineWarning';
import { isQuickLinkNearLimit } from '@/domain/chainStatus';
import { isChainWornOut } from '@/domain/chainWear';

interface ChainWarningsProps {
  chain: Chain;
  nextRideWarning?: string | null;
}

export function ChainWarnings({ chain, nextRideWarning }: ChainWarningsProps) {
  const { t } = useTranslation();
  return (
    <>
      {nextRideWarning && <InlineWarning icon="bike-fast" message={nextRideWarning} />}
      {isQuickLinkNearLimit(chain) && (
        <InlineWarning icon="link-variant-off" message={t('chains.warnings.quickLink')} />
      )}
      {chain.latestWear && isChainWornOut(chain) && (
        <InlineWarning
          icon="alert-circle-outline"
          color="statusCritical"
          message={t('chains.warnings.wornOut', { percent: chain.latestWear.wearPercent })}
        />
      )}
    </>
  );
}
