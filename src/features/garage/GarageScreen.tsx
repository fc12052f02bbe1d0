import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bike } from '@/api/types';
import { Column } from '@/components/Layout';
import { Screen, ScreenList } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useNow } from '@/components/useNow';
import { ConnectionBanner } from '@/features/common/ConnectionBanner';
import { StravaNotices } from '@/features/strava/StravaNotices';
import { useRefresh } from '@/sync/mutations';
import { useBikes, useNicknames } from '@/sync/queries';

import { listBikesNeedingAttention } from './attention';
import { BikeCard } from './BikeCard';
import { EMPTY_FILTER, searchBikes } from './bikeFilter';
import { EmptyGarage } from './EmptyGarage';
import { GarageActions } from './GarageActions';
import { GarageFilter, NoMatchingBikes } from './GarageFilter';
import { GarageHeader } from './GarageHeader';
import { GarageSheet, type SheetRequest } from './GarageSheet';

const MIN_BIKE_COUNT_FOR_FILTER = 7;

export function GarageScreen() {
  const bikes = useBikes();
  return (
    <Screen>
      <GarageHeader />
      {bikes.length > 0 ? <BikeList bikes={bikes} /> : <EmptyGarage />}
    </Screen>
  );
}

function BikeList({ bikes }: { bikes: Bike[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const nicknames = useNicknames();
  const refresh = useRefresh();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sheetRequest, setSheetRequest] = useState<SheetRequest | null>(null);
  const hasFilter = bikes.length >= MIN_BIKE_COUNT_FOR_FILTER;
  const { searchText, scope } = hasFilter ? filter : EMPTY_FILTER;
  const matchingBikes = searchBikes(bikes, searchText, nicknames);
  const attentionBikes = listBikesNeedingAttention(matchingBikes, now);
  const bikeCounts = { all: matchingBikes.length, attention: attentionBikes.length };
  const visibleBikes = scope === 'all' ? matchingBikes : attentionBikes;
  const [mostUrgentBike] = attentionBikes;
  const firstSharedBike = visibleBikes.find((bike) => bike.role === 'helper');
  const ownsLinkedBike = bikes.some(
    (bike) => bike.role === 'owner' && bike.stravaLinkStatus !== 'none',
  );

  const listHeader = (
    <Column gap="medium">
      <ConnectionBanner />
      {ownsLinkedBike && <StravaNotices ignoredPermission="bike_list" />}
      <GarageActions />
      {hasFilter && <GarageFilter filter={filter} bikeCounts={bikeCounts} onChange={setFilter} />}
    </Column>
  );

  return (
    <>
      <ScreenList
        data={visibleBikes}
        refresh={refresh}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <NoMatchingBikes filter={filter} bikeCounts={bikeCounts} onChange={setFilter} />
        }
        renderItem={({ item: bike }) => (
          <Column gap="medium">
            {bike === firstSharedBike && <SectionHeader title={t('garage.sharedWithMe')} />}
            <BikeCard
              bike={bike}
              isGlowing={bike === mostUrgentBike}
              onOpenSheet={setSheetRequest}
            />
          </Column>
        )}
      />
      {sheetRequest && <GarageSheet request={sheetRequest} onClose={() => setSheetRequest(null)} />}
    </>
  );
}
