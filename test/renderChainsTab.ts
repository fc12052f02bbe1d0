import { screen, within } from '@testing-library/react-native';

import type { Account, Bike, Chain } from '@/api/types';

import { buildChain } from './factories';
import { pressControl, renderApp } from './renderApp';

export async function renderChainsTab(bike: Bike, account?: Account) {
  const app = await renderApp({ bikes: [bike], account });
  await pressControl(/^Road Bike/);
  return app;
}

/** `buildShelfChain('B')` is a Ready "Chain B" with the id `chain-b`. */
export function buildShelfChain(suffix: string, overrides: Partial<Chain> = {}): Chain {
  return buildChain({
    id: `chain-${suffix.toLowerCase()}`,
    label: `Chain ${suffix}`,
    state: 'shelf',
    ...overrides,
  });
}

/** Queries inside the card or sheet with this label. */
export function getRegion(label: string) {
  return within(screen.getByLabelText(label));
}
