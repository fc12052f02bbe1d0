import type { Bike } from '@/api/types';

export interface NotesVersion {
  kind: 'previous' | 'lastSeen' | 'latest';
  text: string;
}

/**
 * True when someone else replaced the text that the viewer last saw. If this phone has not shown
 * the notes yet, `lastSeenText` is null and any edit since the viewer joined counts.
 */
export function hasUnseenChange(
  bike: Bike,
  viewerId: string,
  lastSeenText: string | null,
): boolean {
  if (bike.notesEditedAt === null || bike.notesEditedBy === viewerId) return false;
  if (lastSeenText !== null) return lastSeenText !== bike.notes;
  const editedAtMs = Date.parse(bike.notesEditedAt);
  return bike.members.some(
    ({ userId, joinedAt }) => userId === viewerId && Date.parse(joinedAt) < editedAtMs,
  );
}

/**
 * The texts that the field does not show. The server keeps one previous text, so after two edits
 * the last seen one exists only on this phone. A draft hides the latest text.
 */
export function listNotesVersions(
  bike: Bike,
  lastSeenText: string | null,
  hasDraft: boolean,
): [NotesVersion, ...NotesVersion[]] {
  const previous: NotesVersion = { kind: 'previous', text: bike.previousNotes ?? '' };
  const others: NotesVersion[] = [];
  if (lastSeenText && lastSeenText !== previous.text) {
    others.push({ kind: 'lastSeen', text: lastSeenText });
  }
  if (hasDraft) others.push({ kind: 'latest', text: bike.notes });
  return [previous, ...others];
}
