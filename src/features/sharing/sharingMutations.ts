import type { Nickname } from '@/api/types';
import { useAccountMutation, useBikeMutation, useBikeRemovalMutation } from '@/sync/mutations';
import { useUser } from '@/sync/queries';

export type NicknameTarget = Pick<Nickname, 'targetType' | 'targetId'>;

export function useRegenerateCode(bikeId: string) {
  return useBikeMutation((api) =>
    api.POST('/v1/bikes/{bikeId}/share-code', { params: { path: { bikeId } } }),
  );
}

export function useRevokeMember(bikeId: string) {
  return useBikeMutation((api, userId: string) =>
    api.DELETE('/v1/bikes/{bikeId}/members/{userId}', { params: { path: { bikeId, userId } } }),
  );
}

export function useJoinBike() {
  return useBikeMutation((api, code: string) => api.POST('/v1/join', { body: { code } }));
}

export function useLeaveBike() {
  const { id: userId } = useUser();
  return useBikeRemovalMutation((api, bikeId) =>
    api.DELETE('/v1/bikes/{bikeId}/members/{userId}', { params: { path: { bikeId, userId } } }),
  );
}

export function useSetMuted(userId: string) {
  const params = { path: { userId } };
  return useAccountMutation((api, isMuted: boolean) =>
    isMuted
      ? api.PUT('/v1/mutes/{userId}', { params })
      : api.DELETE('/v1/mutes/{userId}', { params }),
  );
}

/** An empty `text` removes the nickname. */
export function useSaveNickname(target: NicknameTarget) {
  const params = { path: target };
  return useAccountMutation((api, text: string) =>
    text === ''
      ? api.DELETE('/v1/nicknames/{targetType}/{targetId}', { params })
      : api.PUT('/v1/nicknames/{targetType}/{targetId}', { params, body: { text } }),
  );
}
