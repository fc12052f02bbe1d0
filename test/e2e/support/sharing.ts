import type { Bike, NewBike } from '../../../dev/sample-data/api-session';

import type { Rider } from './rider';

/** Returns the owner's copy of a bike that the helpers have joined. */
export async function createSharedBike(
  owner: Rider,
  helpers: Rider[],
  fields: NewBike = {},
): Promise<Bike> {
  const bike = await owner.api.createBike(fields);
  for (const helper of helpers) await helper.api.joinBike(bike);
  return bike;
}
