import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Account, Bike, DistanceUnit, Mute, Nickname, Preset } from '@/api/types';
import type { PendingWrite } from '@/domain/pendingWrites/types';

import type { Connection, Snapshot } from './snapshot';

export const SNAPSHOT_QUERY_KEY = ['snapshot'];

/** Re-renders only when the selected part changes. Requires the first sync to have finished. */
export function useSnapshot<Selection extends NonNullable<unknown> | null>(
  select: (snapshot: Snapshot) => Selection,
): Selection {
  const { data } = useQuery<Snapshot, Error, Selection>({
    queryKey: SNAPSHOT_QUERY_KEY,
    queryFn: skipToken,
    select,
  });
  if (data === undefined) throw new Error('useSnapshot was called before the first sync');
  return data;
}

export function useAccount(): Account {
  return useSnapshot(({ account }) => account);
}

export function useUser(): Account['user'] {
  return useSnapshot(({ account }) => account.user);
}

export function useUnit(): DistanceUnit {
  return useSnapshot(({ account }) => account.user.unit);
}

export function usePresets(): Preset[] {
  return useSnapshot(({ account }) => account.presets);
}

export function useMutes(): Mute[] {
  return useSnapshot(({ account }) => account.mutes);
}

export function useNicknames(): Nickname[] {
  return useSnapshot(({ account }) => account.nicknames);
}

export function useStravaState(): Account['strava'] {
  return useSnapshot(({ account }) => account.strava);
}

/** Own bikes first, each group oldest first. An unchanged bike keeps its object identity. */
export function useBikes(): Bike[] {
  const bikesById = useSnapshot((snapshot) => snapshot.bikesById);
  return useMemo(() => Object.values(bikesById).sort(compareGarageOrder), [bikesById]);
}

/** Returns null once the bike is deleted or the user has lost access to it. */
export function useBike(bikeId: string): Bike | null {
  return useSnapshot(({ bikesById }) => bikesById[bikeId] ?? null);
}

/** Unsent and refused writes, oldest first: of one bike, or all of them. */
export function usePendingWrites(bikeId?: string): PendingWrite[] {
  return useSnapshot(({ pendingWrites }) =>
    pendingWrites.filter((write) => bikeId === undefined || write.bikeId === bikeId),
  );
}

export function useConnection(): Connection {
  return useSnapshot(({ connection }) => connection);
}

export function useIsOnline(): boolean {
  return useSnapshot(({ connection }) => connection === 'online');
}

export function useIsQueueBlocked(): boolean {
  return useSnapshot(({ isQueueBlocked }) => isQueueBlocked);
}

export function useSyncedAt(): string {
  return useSnapshot(({ syncedAt }) => syncedAt);
}

function compareGarageOrder(a: Bike, b: Bike): number {
  return (
    Number(b.role === 'owner') - Number(a.role === 'owner') ||
    Date.parse(a.createdAt) - Date.parse(b.createdAt)
  );
}
