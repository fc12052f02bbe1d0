export type ParsedNumber = { value: number } | { problem: 'notANumber' | 'ambiguousNumber' };

// "1,000" and "1.000" are one thousand or one, depending on the writer's locale.
export const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
// One group separator throughout, then an optional decimal separator that differs from it.
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Reads a number as people type it: with a decimal point or comma, spaces and digit groups. */
export function parseNumber(text: string): ParsedNumber {
  const normalizedText = text.normalize('NFKC').trim();
  const sign = /^[-−–]/.test(normalizedText) ? -1 : 1;
  const magnitude = normalizedText.replace(/^[-−–+]\s*/, '');
  if (AMBIGUOUS_NUMBER.test(magnitude)) return { problem: 'ambiguousNumber' };

  const parts = splitAtDecimalSeparator(magnitude);
  if (!parts) return { problem: 'notANumber' };
  return { value: sign * Number(`0${parts.integer.replace(/\D/g, '')}.${parts.fraction}`) };
}

function splitAtDecimalSeparator(text: string): { integer: string; fraction: string } | null {
  const grouped = GROUPED.exec(text);
  if (grouped) return { integer: grouped[1] ?? '', fraction: grouped[3] ?? '' };
  const ungrouped = /\d/.test(text) ? UNGROUPED.exec(text) : null;
  return ungrouped && { integer: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };
}
