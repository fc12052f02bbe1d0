import { useState } from 'react';

import type { Bike } from '@/api/types';
import { removeInvalidCharacters } from '@/domain/fieldSchemas';
import { showErrorToast } from '@/features/common/showErrorToast';
import { usePendingWrites } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';
import { useStoredValue } from '@/sync/useStoredValue';

/** The field shows the draft, or else a refused edit, or else the bike's notes. */
export function useNotesEditor(bike: Bike) {
  const engine = useSyncEngine();
  const [draft, setDraft] = useDraft(bike.id);
  const writes = usePendingWrites(bike.id).filter((write) => write.type === 'edit_notes');
  const refusedWrites = writes.filter((write) => write.errorCode !== null);
  const isRefused = refusedWrites.length > 0;
  const baseText = refusedWrites.at(-1)?.text ?? bike.notes;
  const text = draft ?? baseText;

  async function discardEdits(): Promise<void> {
    setDraft(null);
    await Promise.all(refusedWrites.map((write) => engine.discardWrite(write.id)));
  }

  async function saveText(): Promise<void> {
    await engine.enqueueWrites([
      { type: 'edit_notes', bikeId: bike.id, text: removeInvalidCharacters(text) },
    ]);
    await discardEdits();
  }

  return {
    text,
    isLoaded: draft !== undefined,
    isDirty: text !== bike.notes || isRefused,
    isPending: writes.length > refusedWrites.length,
    isRefused,
    changeText: (newText: string) => setDraft(newText === baseText ? null : newText),
    saveText,
    discardEdits,
  };
}

/** The draft is undefined while it is read, and null when there is none. */
function useDraft(bikeId: string) {
  const [storedDraft, storeDraft] = useStoredValue<string>(`notesDraft:${bikeId}`);
  // The stored value updates asynchronously, which would move the caret of a controlled input.
  const [typedDraft, setTypedDraft] = useState<string | null>();

  function setDraft(draft: string | null) {
    setTypedDraft(draft);
    storeDraft(draft).catch(showErrorToast);
  }

  return [typedDraft === undefined ? storedDraft : typedDraft, setDraft] as const;
}
