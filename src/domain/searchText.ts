/** Removes case, accents and apostrophes, whose form depends on the keyboard. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** True when `text` holds every word of `query`, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  const terms = normalizeText(query).split(/\s+/);
  return terms.every((term) => normalizedText.includes(term));
}
