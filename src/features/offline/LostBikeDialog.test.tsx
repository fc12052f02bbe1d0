import { screen } from '@testing-library/react-native';

import { buildBike, buildSharedBike } from '@test/factories';
import { launchApp, pressControl } from '@test/renderApp';
import { buildRideWrite, enqueueAndSync, startPhone } from '@test/startPhone';

/** A sync removes the bike with no screen mounted, and the app is launched afterwards. */
async function loseBikeInBackground(bike, ...writes) {
  const { server, services, engine } = await startPhone([bike]);
  server.bikes = [];
  await enqueueAndSync(engine, ...writes);
  await launchApp({ ...services });
  return services;
}

test('the next launch names the bike and its owner', async () => {
  await loseBikeInBackground(buildSharedBike());

  expect(screen.getByText(/access to Road Bike\. Sam Okafor stopped sharing/)).toBeOnTheScreen();
});

test('the dropped writes are listed', async () => {
  const flagWrite = { type: 'raise_flag', bikeId: 'bike-1', text: 'Rear brake rubs' };

  await loseBikeInBackground(buildSharedBike(), buildRideWrite(45_000), flagWrite);

  expect(screen.getByText('• Rode 45 km • Rear brake rubs')).toBeOnTheScreen();
});

test('an own bike deleted on another phone says so', async () => {
  await loseBikeInBackground(buildBike());

  expect(screen.getByText('Road Bike was deleted from your account.')).toBeOnTheScreen();
});

test('a dismissed message does not return at the next launch', async () => {
  const services = await loseBikeInBackground(buildSharedBike());
  await pressControl('OK');

  screen.unmount();
  await launchApp({ ...services });

  expect(screen.queryByText('A bike has left your garage')).toBeNull();
});
