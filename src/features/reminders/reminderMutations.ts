import type { Schemas } from '@/api/types';
import { useBikeMutation } from '@/sync/mutations';

export function useSaveReminder(bikeId: string, id: string) {
  return useBikeMutation((api, body: Schemas['SaveReminderRequest']) =>
    api.PUT('/v1/bikes/{bikeId}/reminders/{id}', { params: { path: { bikeId, id } }, body }),
  );
}

export function useDeleteReminder(bikeId: string, id: string) {
  return useBikeMutation((api) =>
    api.DELETE('/v1/bikes/{bikeId}/reminders/{id}', { params: { path: { bikeId, id } } }),
  );
}
