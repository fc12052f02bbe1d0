import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';

import type { Bike } from '@/api/types';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useNow } from '@/components/useNow';
import { formatShortDate } from '@/domain/dates';
import { convertFromMetres, formatDistance } from '@/domain/units';
import {
  getFirstWeekStart,
  sumWeeklyDistances,
  type WeeklyDistance,
} from '@/domain/weeklyDistances';
import { useBikeName } from '@/features/common/useDisplayNames';
import { useUnit } from '@/sync/queries';
import { colors } from '@/theme';

import { useBikeRides } from './rideQueries';
import { RidesNotice, RidesPlaceholder } from './RidesPlaceholder';

const MAX_BAR_HEIGHT = 112;
const VALUE_LABEL_HEIGHT = 22;
const VALUE_LABEL_WIDTH = 56;
const CHART_HEIGHT = MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT;
const AXIS_HEIGHT = 26;
const BAR_GAP = 9;

export function WeeklyDistanceCard({ bike }: { bike: Bike }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const now = useNow();
  const bikeName = useBikeName(bike);
  const query = useBikeRides(bike, getFirstWeekStart(now));
  return (
    <Card>
      <Text variant="sectionLabel" role="heading">
        {t('chains.weeks.title', { bike: bikeName, unit: t(`common.unit.${unit}`) })}
      </Text>
      {query.data ? (
        <WeeklyDistanceChart weeks={sumWeeklyDistances(query.data.rides, now)} now={now} />
      ) : (
        <RidesPlaceholder query={query} skeletonHeight={CHART_HEIGHT + AXIS_HEIGHT} />
      )}
    </Card>
  );
}

function WeeklyDistanceChart({ weeks, now }: { weeks: WeeklyDistance[]; now: Date }) {
  const { t } = useTranslation();
  const unit = useUnit();
  const [width, setWidth] = useState(0);
  if (weeks.every(({ distanceM }) => distanceM === 0)) {
    return <RidesNotice icon="chart-bar" message={t('chains.weeks.empty')} />;
  }

  const descriptions = weeks.map(({ startsAt, distanceM }) =>
    t('chains.weeks.week', {
      date: formatShortDate(startsAt, now),
      distance: formatDistance(distanceM, unit),
    }),
  );
  return (
    <Column gap="small" accessible role="img" aria-label={descriptions.join('. ')}>
      <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <WeeklyBars distancesM={weeks.map(({ distanceM }) => distanceM)} width={width} />
        )}
      </View>
      <Row justify="space-between">
        <Text variant="secondary">{formatShortDate(getFirstWeekStart(now), now)}</Text>
        <Text variant="secondary">{t('chains.weeks.thisWeek')}</Text>
      </Row>
    </Column>
  );
}

/** Labels the highest bar and the last one, which is the current week. */
function WeeklyBars({ distancesM, width }: { distancesM: number[]; width: number }) {
  const unit = useUnit();
  const maxDistanceM = Math.max(...distancesM);
  const lastIndex = distancesM.length - 1;
  const labelledIndexes = [distancesM.lastIndexOf(maxDistanceM), lastIndex];
  const barWidth = (width + BAR_GAP) / distancesM.length - BAR_GAP;
  const bars = distancesM.map((distanceM, index): barDataItem => ({
    // In points. A week without rides has a minimum height, so that it stays visible.
    value: Math.max((distanceM / maxDistanceM) * MAX_BAR_HEIGHT, 2),
    frontColor: index === lastIndex ? colors.brand : colors.brandMuted,
    topLabelComponent: () =>
      labelledIndexes.includes(index) && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={1.25}
          style={[
            styles.valueLabel,
            index === 0 && styles.firstLabel,
            index === lastIndex && styles.lastLabel,
          ]}
        >
          {Math.round(convertFromMetres(distanceM, unit))}
        </Text>
      ),
  }));
  return (
    <BarChart
      data={bars}
      width={width}
      height={CHART_HEIGHT}
      maxValue={CHART_HEIGHT}
      barWidth={barWidth}
      barBorderTopLeftRadius={4}
      barBorderTopRightRadius={4}
      spacing={BAR_GAP}
      initialSpacing={0}
      endSpacing={0}
      topLabelContainerStyle={styles.valueLabelContainer}
      hideAxesAndRules
      yAxisLabelWidth={0}
      yAxisThickness={0}
      yAxisExtraHeight={0}
      xAxisThickness={0}
      xAxisLabelsHeight={0}
      disablePress
      disableScroll
    />
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
  valueLabelContainer: {
    top: -VALUE_LABEL_HEIGHT,
    height: VALUE_LABEL_HEIGHT,
    paddingBottom: 2,
    justifyContent: 'flex-end',
  },
  valueLabel: {
    flexShrink: 0,
    width: VALUE_LABEL_WIDTH,
    maxWidth: VALUE_LABEL_WIDTH,
    textAlign: 'center',
  },
  // The chart clips at its edges, so the labels of the outer bars extend inwards.
  firstLabel: { alignSelf: 'flex-start', textAlign: 'left' },
  lastLabel: { alignSelf: 'flex-end', textAlign: 'right' },
});
