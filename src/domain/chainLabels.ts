import type { Chain } from '@/api/types';
import { t } from '@/i18n';

/** A label that ends in a separate capital letter or number: "Chain B", "KMC #2". */
const SEQUENCE_LABEL = /^(.*[\s#]|)([A-Y]|\d{1,4})$/;

/** Continues the sequence of the newest chain's label, or else numbers the chain. */
export function suggestChainLabel(chains: Chain[]): string {
  const numberedLabel = t('chains.form.numberedName', { number: chains.length + 1 });
  let label = chains.at(-1)?.label ?? numberedLabel;
  while (hasChainLabel(chains, label)) label = incrementLabel(label) ?? numberedLabel;
  return label;
}

export function hasChainLabel(chains: Chain[], label: string): boolean {
  return chains.some((chain) => chain.label.toLowerCase() === label.toLowerCase());
}

function incrementLabel(label: string): string | null {
  const [, prefix, suffix] = SEQUENCE_LABEL.exec(label) ?? [];
  if (suffix === undefined) return null;
  const nextSuffix = /\d/.test(suffix)
    ? Number(suffix) + 1
    : String.fromCharCode(suffix.charCodeAt(0) + 1);
  return `${prefix}${nextSuffix}`;
}
