import type { Bike } from '@/api/types';
import { removeInvalidCharacters } from '@/domain/fieldSchemas';
import { usePendingWrites } from '@/sync/queries';
import { useSyncEngine } from '@/sync/SessionContext';

import { useNotesDraft } from './notesDraft';

/** The field shows the draft, or else a refused edit, or else the bike's notes. */
export function useNotesEditor(bike: Bike) {
  const engine = useSyncEngine();
  const [draft, setDraft] = useNotesDraft(bike.id);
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
