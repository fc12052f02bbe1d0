import type { CatalogProduct } from '@/api/types';

function buildProduct(
  id: string,
  brand: string | null,
  product: string,
  category: CatalogProduct['category'],
  intervalKm: number,
  basis: CatalogProduct['basis'] = 'category_default',
): CatalogProduct {
  const kind = category.endsWith('wax') ? 'wax' : 'oil';
  return { id, brand, product, kind, category, typicalIntervalM: intervalKm * 1000, basis };
}

/** What the in-memory server's catalogue holds. */
export const CATALOG_PRODUCTS = [
  buildProduct('generic-drip-wax', null, 'Drip wax', 'drip_wax', 200),
  buildProduct('generic-hot-wax', null, 'Hot wax', 'hot_wax', 300),
  buildProduct('generic-wet-oil', null, 'Wet lube', 'wet_oil', 250),
  buildProduct('bike7-pro-wax', 'Bike7', 'Pro Wax', 'drip_wax', 80, 'review'),
  buildProduct('ceramicspeed-ufo', 'CeramicSpeed', 'UFO Drip Indoor', 'drip_wax', 200),
  buildProduct('muc-off-dry', 'Muc-Off', 'Dry Lube', 'dry_oil', 150),
  buildProduct('muc-off-wet', 'Muc-Off', 'Wet Lube', 'wet_oil', 250),
  buildProduct('peatys-linklube', "Peaty's", 'LinkLube Dry', 'drip_wax', 200),
  buildProduct('rock-n-roll-gold', 'Rock N Roll', 'Gold', 'dry_oil', 150),
  buildProduct('silca-blend', 'Silca', 'Secret Chain Blend', 'hot_wax', 320, 'manufacturer'),
  buildProduct('silca-hot-wax-x', 'Silca', 'Hot Wax X', 'hot_wax', 300),
  buildProduct('silca-synergetic', 'Silca', 'Synergetic', 'wet_oil', 250),
  buildProduct('zefal-dry', 'Zefal', 'Dry Lube', 'dry_oil', 150),
];
