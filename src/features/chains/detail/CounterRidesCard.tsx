import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatDay, formatTime } from '@/domain/dates';
import { joinDetails } from '@/domain/joinDetails';
import { formatPreciseDistance } from '@/domain/units';
import { sumRideDistances } from '@/domain/weeklyDistances';
import { useUnit } from '@/sync/queries';
import { spacing } from '@/theme';

import type { ChainProps } from '../props';
import { useIsChainPending } from '../useIsChainPending';

import { useCounterRides } from './rideQueries';
import { RidesNotice, RidesPlaceholder } from './RidesPlaceholder';

const INITIAL_ROW_COUNT = 10;
const PAGE_SIZE = 50;
const SKELETON_HEIGHT = 88;

/** The rides and the starting value that add up to the chain's counter. */
export function CounterRidesCard({ bike, chain }: ChainProps) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t(`chains.rides.title.${chain.kind}`)}>
      <Text variant="sectionLabel" role="heading">
        {t(`chains.rides.title.${chain.kind}`)}
      </Text>
      <CounterRidesContent bike={bike} chain={chain} />
    </Card>
  );
}

function CounterRidesContent({ bike, chain }: ChainProps) {
  const { t } = useTranslation();
  const isPending = useIsChainPending(chain);
  const query = useCounterRides(bike, chain.id);
  if (chain.distanceSinceApplyM === 0) {
    return <RidesNotice icon="bike" message={t('chains.rides.empty')} />;
  }
  // The server's rides do not explain a counter that an unsent write has changed.
  const matchesCounter = query.data && sumCounter(query.data) === chain.distanceSinceApplyM;
  if (isPending && !matchesCounter) {
    return <RidesNotice icon="cloud-upload-outline" message={t('chains.rides.pending')} />;
  }
  if (!query.data) return <RidesPlaceholder query={query} skeletonHeight={SKELETON_HEIGHT} />;
  return <RideList {...query.data} />;
}

function sumCounter({ rides, initialDistanceM }: Schemas['CounterRides']): number {
  return initialDistanceM + sumRideDistances(rides);
}

function RideList(counter: Schemas['CounterRides']) {
  const { rides, initialDistanceM } = counter;
  const { t } = useTranslation();
  const unit = useUnit();
  const now = useNow();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenRides = rides.slice(rowCount);
  return (
    <>
      {rides.slice(0, rowCount).map(({ startAt, distanceM }, index) => (
        <DistanceRow
          key={index}
          label={formatDay(startAt, now)}
          detail={formatTime(startAt)}
          distanceM={distanceM}
        />
      ))}
      {hiddenRides.length > 0 && (
        <Row wrap justify="space-between" style={styles.hiddenRides}>
          <Button
            variant="text"
            label={t('chains.rides.showMore', { count: hiddenRides.length })}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
          <Text variant="figure">{formatPreciseDistance(sumRideDistances(hiddenRides), unit)}</Text>
        </Row>
      )}
      {initialDistanceM > 0 && (
        <DistanceRow label={t('chains.rides.initialValue')} distanceM={initialDistanceM} />
      )}
      <Divider />
      <DistanceRow label={t('chains.rides.total')} distanceM={sumCounter(counter)} />
    </>
  );
}

interface DistanceRowProps {
  label: string;
  detail?: string;
  distanceM: number;
}

function DistanceRow({ label, detail, distanceM }: DistanceRowProps) {
  const distance = formatPreciseDistance(distanceM, useUnit());
  return (
    <Row
      justify="space-between"
      accessible
      role="group"
      aria-label={`${joinDetails(label, detail)}: ${distance}`}
    >
      <Text>
        {label}
        {detail && <Text variant="secondary">{` · ${detail}`}</Text>}
      </Text>
      <Text variant="figure" style={styles.distance}>
        {distance}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hiddenRides: { marginVertical: -spacing.medium },
  distance: { flexShrink: 0 },
});
