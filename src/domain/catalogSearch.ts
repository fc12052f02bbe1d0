import type { CatalogProduct } from '@/api/types';
import { t } from '@/i18n';

import { getProductName } from './presets';
import { normalizeText } from './searchText';

/** Typed from a product's label, but often absent from its name. "and" stands for "N" or "&". */
const STOP_WORDS = ['and', 'bicycle', 'bike', 'chain', 'lube', 'lubricant'];

/**
 * Returns the products that hold the words of `query` in their name, category or kind, best
 * first. Case, accents, punctuation and word order are ignored.
 */
export function searchCatalog(products: CatalogProduct[], query: string): CatalogProduct[] {
  const terms = splitWords(query);
  const requiredTerms = listRequiredTerms(terms);
  return products
    .map((product) => ({ product, nameWords: splitWords(getProductName(product)) }))
    .filter(({ product, nameWords }) => {
      const categoryWords = splitWords(t(`presets.category.${product.category}`));
      // Joined without spaces, so that "mucoff" finds "Muc-Off".
      const text = [nameWords.join(''), categoryWords.join(''), product.kind].join(' ');
      return requiredTerms.every((term) => text.includes(term));
    })
    .map(({ product, nameWords }) => ({ product, score: scoreMatch(nameWords, terms) }))
    .sort((a, b) => b.score - a.score)
    .map(({ product }) => product);
}

/** A stop word, whole or partly typed, only ranks the matches, unless no other term remains. */
function listRequiredTerms(terms: string[]): string[] {
  const otherTerms = terms.filter((term) => !STOP_WORDS.some((word) => word.startsWith(term)));
  return otherTerms.length > 0 ? otherTerms : terms;
}

/** A term scores 2 as a whole word of the name, and 1 as the start of one. */
function scoreMatch(nameWords: string[], terms: string[]): number {
  const wholeWords = terms.filter((term) => nameWords.includes(term));
  const prefixes = terms.filter((term) => nameWords.some((word) => word.startsWith(term)));
  return wholeWords.length + prefixes.length;
}

function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
