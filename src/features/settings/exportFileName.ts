import { format } from 'date-fns/format';

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_TITLE_LENGTH = 50;

/** "quietlink-road-bike-2027-01-08.csv". Only the letters and digits of `title` are kept. */
export function createExportFileName(title: string, extension: string, now: Date): string {
  const shortTitle = [...title].slice(0, MAX_TITLE_LENGTH).join('');
  const words = shortTitle.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['quietlink', ...words, format(now, 'yyyy-MM-dd')].join('-')}.${extension}`;
}
