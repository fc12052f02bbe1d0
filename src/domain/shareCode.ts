export const SHARE_CODE_LENGTH = 6;

const JOIN_LINK_PATTERN = /quietlink:\/\/join\/([a-z0-9]{6})\b/i;
/** A code inside a sentence is recognised by its capitals. */
const CODE_WORD_PATTERN = /\b[A-Z2-9]{6}\b/g;

export function createJoinLink(code: string): string {
  return `quietlink://join/${code}`;
}

/** Returns the code of the join link in `text`, or null when it holds none. */
export function parseJoinLink(text: string): string | null {
  const code = JOIN_LINK_PATTERN.exec(text)?.[1];
  return code === undefined ? null : normalizeShareCode(code);
}

/** Finds a complete code in pasted text: a code, a link, or a message with either. */
export function findShareCode(text: string): string | null {
  const normalizedText = normalizeShareCode(text);
  if (normalizedText.length === SHARE_CODE_LENGTH) return normalizedText;
  const [codeWord = null, ...otherWords] = new Set(text.match(CODE_WORD_PATTERN));
  return parseJoinLink(text) ?? (otherWords.length === 0 ? codeWord : null);
}

/**
 * Returns the code, possibly incomplete, after the field that held `previousCode` changed to
 * `text`. Returns null when the change was a paste that holds no code.
 */
export function parseCodeInput(text: string, previousCode: string): string | null {
  const normalizedText = normalizeShareCode(text);
  if (normalizedText.length <= SHARE_CODE_LENGTH) return normalizedText;
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  return insertedText.length === 1 ? previousCode : findShareCode(insertedText);
}

/** Codes have no 0 or 1, so those digits are read as the letters that they resemble. */
function normalizeShareCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I');
}
