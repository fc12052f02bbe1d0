import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FadingDivider } from '@/components/Divider';
import { Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { StatRow } from '@/components/StatRow';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { getWearStatus } from '@/domain/chainWear';
import { formatShortDate } from '@/domain/dates';
import { formatDistance } from '@/domain/units';
import { useUnit } from '@/sync/queries';

import { ChainCardHeading } from '../ChainCardHeading';
import type { ChainActionProps } from '../props';
import { WEAR_APPEARANCES, WearTag } from '../WearTag';

export function WearCard({ chain, onAction }: Omit<ChainActionProps, 'bike'>) {
  const { t } = useTranslation();
  const unit = useUnit();
  const now = useNow();
  const { latestWear, wearLimitPercent, averageApplicationGapM } = chain;
  const status = getWearStatus(chain);
  const isInUse = chain.state !== 'retired';
  const stats = [
    { label: t('chains.stats.total'), value: formatDistance(chain.totalDistanceM, unit) },
    { label: t(`chains.stats.applications.${chain.kind}`), value: String(chain.applicationCount) },
    {
      label: t('chains.stats.averageGap'),
      value:
        averageApplicationGapM === null
          ? t('chains.stats.none')
          : formatDistance(averageApplicationGapM, unit),
    },
  ];
  return (
    <Card isGlowing={isInUse && status === 'worn_out'}>
      <ChainCardHeading chain={chain} title={t('chains.wear.title')}>
        <WearTag status={status} />
      </ChainCardHeading>
      <Row wrap justify="space-between">
        <Text variant="headline" color={latestWear ? 'textPrimary' : 'textSecondary'}>
          {latestWear
            ? t('chains.wear.value', { percent: latestWear.wearPercent })
            : t('chains.wear.noValue')}
          <Text variant="secondary">{` ${t('chains.wear.ofLimit', { percent: wearLimitPercent })}`}</Text>
        </Text>
        {isInUse && (
          <Button
            isCompact
            variant="tinted"
            icon="ruler"
            label={t('chains.wear.measure')}
            onPress={() => onAction('measure_wear', chain)}
          />
        )}
      </Row>
      <ProgressBar
        ratio={(latestWear?.wearPercent ?? 0) / wearLimitPercent}
        tone={WEAR_APPEARANCES[status].tone}
        accessibilityLabel={t('chains.wear.progress')}
      />
      {latestWear && (
        <Text variant="secondary">
          {t('chains.wear.measured', {
            date: formatShortDate(latestWear.at, now),
            distance: formatDistance(latestWear.totalDistanceM, unit),
          })}
        </Text>
      )}
      {!latestWear && isInUse && <Text variant="secondary">{t('chains.wear.unmeasured')}</Text>}
      <FadingDivider />
      <StatRow stats={stats} />
    </Card>
  );
}
