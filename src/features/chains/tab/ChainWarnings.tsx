import { useTranslation } from 'react-i18next';

import type { Chain } from '@/api/types';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { isQuickLinkNearLimit } from '@/domain/chainStatus';
import { isChainWornOut } from '@/domain/chainWear';
import type { ColorName } from '@/theme';

interface ChainWarningsProps {
  chain: Chain;
  nextRideWarning?: string | null;
}

export function ChainWarnings({ chain, nextRideWarning }: ChainWarningsProps) {
  const { t } = useTranslation();
  return (
    <>
      {nextRideWarning && <Warning icon="bike-fast" message={nextRideWarning} />}
      {isQuickLinkNearLimit(chain) && (
        <Warning icon="link-variant-off" message={t('chains.warnings.quickLink')} />
      )}
      {chain.latestWear && isChainWornOut(chain) && (
        <Warning
          icon="alert-circle-outline"
          color="statusCritical"
          message={t('chains.warnings.wornOut', { percent: chain.latestWear.wearPercent })}
        />
      )}
    </>
  );
}

interface WarningProps {
  icon: IconName;
  message: string;
  color?: ColorName;
}

function Warning({ icon, message, color = 'statusDue' }: WarningProps) {
  return (
    <Row>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondary" color={color}>
        {message}
      </Text>
    </Row>
  );
}
