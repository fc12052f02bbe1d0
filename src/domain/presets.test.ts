import { CATALOG_PRODUCTS } from '@test/catalog';
import { buildBike, buildChain, buildPreset, buildSharedBike, SAM } from '@test/factories';

import { findProductPreset, listPresetChoices, listPresetUsages } from './presets';

describe('findProductPreset', () => {
  const product = CATALOG_PRODUCTS.find(({ id }) => id === 'silca-blend');

  test('finds a renamed preset by its catalogue id', () => {
    const preset = buildPreset({ name: 'Race wax', catalogId: 'silca-blend' });
    expect(findProductPreset(product, [preset])).toBe(preset);
  });

  test('finds a typed preset by its name', () => {
    const preset = buildPreset({ name: 'silca secret chain blend' });
    expect(findProductPreset(product, [preset])).toBe(preset);
  });

  test('skips a preset of the other kind', () => {
    const preset = buildPreset({ name: 'Silca Secret Chain Blend', kind: 'oil' });
    expect(findProductPreset(product, [preset])).toBeUndefined();
  });
});

describe('listPresetChoices', () => {
  test('omits presets of the other kind', () => {
    const oil = buildPreset({ id: 'preset-oil', kind: 'oil' });
    expect(listPresetChoices('oil', [buildPreset(), oil], buildBike())).toEqual([oil]);
  });

  test('lists an own preset that the bike uses once', () => {
    expect(listPresetChoices('wax', [buildPreset()], buildBike())).toHaveLength(1);
  });

  test('lists only the owner’s copy of a helper’s preset', () => {
    const copy = buildPreset({ id: 'copy', userId: SAM.id });
    const bike = buildSharedBike({ presets: [copy] });
    expect(listPresetChoices('wax', [buildPreset()], bike)).toEqual([copy]);
  });
});

test('a retired chain is not a usage of its preset', () => {
  const bike = buildBike({ chains: [buildChain({ state: 'retired' })] });
  expect(listPresetUsages('preset-wax', [bike])).toEqual([]);
});
