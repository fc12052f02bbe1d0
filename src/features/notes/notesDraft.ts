import { useState } from 'react';

import type { Bike } from '@/api/types';
import { showErrorToast } from '@/features/common/showErrorToast';
import type { UserCache } from '@/sync/UserCache';
import { useStoredValue } from '@/sync/useStoredValue';

/** The draft is undefined while it is read, and null when there is none. */
export function useNotesDraft(bikeId: string) {
  const [storedDraft, storeDraft] = useStoredValue<string>(getDraftKey(bikeId));
  // The stored value updates asynchronously, which would move the caret of a controlled input.
  const [typedDraft, setTypedDraft] = useState<string | null>();

  function setDraft(draft: string | null) {
    setTypedDraft(draft);
    storeDraft(draft).catch(showErrorToast);
  }

  return [typedDraft === undefined ? storedDraft : typedDraft, setDraft] as const;
}

export async function listBikesWithNotesDraft(cache: UserCache, bikes: Bike[]): Promise<Bike[]> {
  const drafts = await Promise.all(bikes.map(({ id }) => cache.readValue<string>(getDraftKey(id))));
  return bikes.filter((_, index) => drafts[index] !== null);
}

function getDraftKey(bikeId: string): string {
  return `notesDraft:${bikeId}`;
}
