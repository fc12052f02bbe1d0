import type { CatalogProduct } from '@/api/types';
import { t } from '@/i18n';

import { getProductName } from './presets';

/**
 * Returns the products that hold every word of `query` in their name, category or kind, best
 * first. Case, accents, punctuation and word order are ignored.
 */
export function searchCatalog(products: CatalogProduct[], query: string): CatalogProduct[] {
  // "and" is how people type the "N" or "&" of a brand.
  const terms = splitWords(query).filter((term) => term !== 'and');
  return products
    .map((product) => ({ product, nameWords: splitWords(getProductName(product)) }))
    .filter(({ product, nameWords }) => {
      const categoryWords = splitWords(t(`presets.category.${product.category}`));
      // Joined without spaces, so that "mucoff" finds "Muc-Off".
      const text = [nameWords.join(''), categoryWords.join(''), product.kind].join(' ');
      return terms.every((term) => text.includes(term));
    })
    .map(({ product, nameWords }) => ({ product, score: scoreMatch(nameWords, terms) }))
    .sort((a, b) => b.score - a.score)
    .map(({ product }) => product);
}

/** A term scores 2 as a whole word of the name, and 1 as the start of one. */
function scoreMatch(nameWords: string[], terms: string[]): number {
  const wholeWords = terms.filter((term) => nameWords.includes(term));
  const prefixes = terms.filter((term) => nameWords.some((word) => word.startsWith(term)));
  return wholeWords.length + prefixes.length;
}

function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
