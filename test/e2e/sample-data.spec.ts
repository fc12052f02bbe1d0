import { createSampleData } from '../../dev/sample-data';
import { signInToApi } from '../../dev/sample-data/sign-in';

import { environment, expect, test } from './support';

test("the sample data gives Alex's fitted chains their planned distances", async () => {
  const { alex } = await createSampleData(environment);

  const { bikes } = await (await signInToApi(environment.apiUrl, alex.id)).getAccount();

  const distances = bikes.map((bike) => [
    bike.name,
    bike.chains.find((chain) => chain.state === 'fitted')?.distanceSinceApplyM,
  ]);
  expect(Object.fromEntries(distances)).toEqual({
    'Road Bike': 275_000,
    Commuter: 96_000,
    'Gravel Bike': 218_000,
  });
});
