import type { Bike, CatalogProduct, Chain, ChainKind, Preset } from '@/api/types';

/** The chains of one bike that use a preset. */
export interface PresetUsage {
  bike: Bike;
  chains: Chain[];
}

/** Also the name of a preset made from the product. */
export function getProductName({ brand, product }: CatalogProduct): string {
  return brand === null ? product : `${brand} ${product}`;
}

/** Finds the preset that was made from `product`, or typed in under its name. */
export function findProductPreset(product: CatalogProduct, presets: Preset[]): Preset | undefined {
  const name = getProductName(product).toLowerCase();
  return presets.find(
    (preset) =>
      preset.kind === product.kind &&
      (preset.catalogId === product.id || preset.name.toLowerCase() === name),
  );
}

/** True also for a helper's preset and the copy that the server made for the bike's owner. */
export function isEquivalentPreset(a: Preset, b: Preset): boolean {
  if (a.userId === b.userId) return a.id === b.id;
  return a.name === b.name && a.kind === b.kind && a.intervalM === b.intervalM;
}

/** The presets of `kind` in use on the bike, then the user's others. */
export function listPresetChoices(kind: ChainKind, ownPresets: Preset[], bike?: Bike): Preset[] {
  const bikePresets = bike?.presets ?? [];
  const otherPresets = ownPresets.filter(
    (preset) => !bikePresets.some((bikePreset) => isEquivalentPreset(bikePreset, preset)),
  );
  return [...bikePresets, ...otherPresets].filter((preset) => preset.kind === kind);
}

/** Retired chains are omitted: they never warn. */
export function listPresetUsages(presetId: string, bikes: Bike[]): PresetUsage[] {
  const usesPreset = (chain: Chain) => chain.presetId === presetId && chain.state !== 'retired';
  return bikes
    .map((bike) => ({ bike, chains: bike.chains.filter(usesPreset) }))
    .filter(({ chains }) => chains.length > 0);
}

export function countChains(usages: PresetUsage[]): number {
  return usages.reduce((count, { chains }) => count + chains.length, 0);
}
