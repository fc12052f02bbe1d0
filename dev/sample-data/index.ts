// The three test athletes. Their garages are built through the public API alone.

import { StravaControlClient } from '../fake-strava/control-client';
import type { Athlete } from '../fake-strava/state';
import type { Environment } from '../scripts/environment';

import type { ApiSession, Bike, NewReminder } from './api-session';
import { CARGO_BIKE, COMMUTER, GRAVEL_BIKE, ROAD_BIKE } from './bike-plans';
import { getPastTimestamp } from './dates';
import { createOiledBike } from './oiled-bike';
import { createRotatingBike, getChainId } from './rotating-bike';
import { signInToApi } from './sign-in';

type SampleAthletes = Record<'jo' | 'alex' | 'sam', Athlete>;

export async function createSampleData({
  apiUrl,
  stravaUrl,
}: Environment): Promise<SampleAthletes> {
  const strava = new StravaControlClient(stravaUrl);
  const joAthlete = await createNewRider(strava);
  const alexAthlete = await strava.createAthlete({
    firstName: 'Alex',
    lastName: 'Rivera',
    description: 'Three waxed chains, one due',
    bikes: [{ name: 'Time Trial Bike', initialDistanceM: 1_265_000 }],
  });
  const samAthlete = await strava.createAthlete({
    firstName: 'Sam',
    lastName: 'Okafor',
    description: 'Shares bikes with Alex',
  });
  const alex = await signInToApi(apiUrl, alexAthlete.id);
  const sam = await signInToApi(apiUrl, samAthlete.id);

  const [roadBike, gravelBike] = await Promise.all([
    createAlexGarage(alex, strava),
    createSamGarage(sam, strava),
  ]);
  await shareRoadBike(roadBike, alex, sam);
  await shareGravelBike(gravelBike, sam, alex);
  return { jo: joAthlete, alex: alexAthlete, sam: samAthlete };
}

/** Has bikes and rides on Strava, and no Quietlink account. */
async function createNewRider(strava: StravaControlClient): Promise<Athlete> {
  const athlete = await strava.createAthlete({
    firstName: 'Jo',
    lastName: 'Lindqvist',
    description: 'New, with bikes to import',
  });
  const bikes = [
    { name: 'Road Bike', initialDistanceM: 3_900_000, rideDistancesKm: [62, 48, 85, 41, 74] },
    { name: 'Gravel Bike', initialDistanceM: 1_720_000, rideDistancesKm: [38, 55, 47] },
    { name: 'Winter Bike', initialDistanceM: 6_480_000, rideDistancesKm: [24, 31] },
  ];
  for (const [bikeIndex, { rideDistancesKm, ...bike }] of bikes.entries()) {
    const gear = await strava.addBike(athlete.id, bike);
    for (const [weekIndex, distanceKm] of rideDistancesKm.entries()) {
      await strava.addRide(athlete.id, {
        gearId: gear.id,
        distanceM: distanceKm * 1000,
        startAt: getPastTimestamp(1 + 2 * bikeIndex + 7 * weekIndex, 9),
        sendWebhook: false,
      });
    }
  }
  return athlete;
}

async function createAlexGarage(alex: ApiSession, strava: StravaControlClient): Promise<Bike> {
  const hotWax = await alex.createPreset({ name: 'Hot wax', kind: 'wax', intervalM: 300_000 });
  const roadBike = await createRotatingBike(alex, strava, hotWax.id, ROAD_BIKE);
  await addCheckedReminder(alex, roadBike, { type: 'sealant', days: 60 }, 61);
  await addCheckedReminder(
    alex,
    roadBike,
    { type: 'brake_pads', distanceM: 500_000, days: 90 },
    16,
  );
  await addCheckedReminder(alex, roadBike, { type: 'tires', distanceM: 1_000_000 }, 16);
  await addCheckedReminder(alex, roadBike, { type: 'battery', distanceM: 500_000, days: 30 }, 6);
  await alex.saveNotes(
    roadBike.id,
    'Tires: 30 mm tubeless, 4.2 bar front, 4.5 bar rear.\nSaddle height 742 mm. Seatpost clamp 5 Nm.\nChains are 12-speed, 114 links. Spare quick links are in the saddle bag.',
  );

  const wetLube = await alex.createPreset({ name: 'Wet lube', kind: 'oil', intervalM: 250_000 });
  const commuter = await createOiledBike(alex, wetLube.id, COMMUTER);
  await addCheckedReminder(alex, commuter, { type: 'brake_pads', days: 90 }, 41);
  return roadBike;
}

async function createSamGarage(sam: ApiSession, strava: StravaControlClient): Promise<Bike> {
  const dripWax = await sam.createPreset({ name: 'Drip wax', kind: 'wax', intervalM: 200_000 });
  const gravelBike = await createRotatingBike(sam, strava, dripWax.id, GRAVEL_BIKE);
  await addCheckedReminder(sam, gravelBike, { type: 'sealant', days: 90 }, 34);
  await addCheckedReminder(sam, gravelBike, { type: 'tires', distanceM: 1_000_000 }, 55);
  await sam.saveNotes(gravelBike.id, '45 mm tires at 2.3 bar. Let the drip wax dry overnight.');

  const dryLube = await sam.createPreset({ name: 'Dry lube', kind: 'oil', intervalM: 150_000 });
  const cargoBike = await createOiledBike(sam, dryLube.id, CARGO_BIKE);
  await addCheckedReminder(sam, cargoBike, { type: 'battery', days: 30 }, 12);
  return gravelBike;
}

async function addCheckedReminder(
  session: ApiSession,
  bike: Bike,
  reminder: NewReminder,
  checkedDaysAgo: number,
): Promise<void> {
  const { id: reminderId } = await session.addReminder(bike.id, {
    ...reminder,
    lastDoneAt: getPastTimestamp(checkedDaysAgo + 20),
  });
  await session.logEvent(bike.id, {
    kind: 'check',
    reminderId,
    at: getPastTimestamp(checkedDaysAgo, 17),
  });
}

async function shareRoadBike(bike: Bike, owner: ApiSession, helper: ApiSession): Promise<void> {
  await helper.joinBike(bike);
  const headsetFlag = await owner.raiseFlag(bike.id, 'Loose headset', getPastTimestamp(13));
  await helper.resolveFlag(bike.id, headsetFlag.id, getPastTimestamp(11, 17));

  const chainId = getChainId(bike, 'Chain B');
  await owner.logEvent(bike.id, { kind: 'replace_quick_link', chainId, at: getPastTimestamp(32) });
  await helper.logEvent(bike.id, {
    kind: 'wax',
    chainId,
    quickLinkSplit: true,
    at: getPastTimestamp(2, 19),
  });
}

async function shareGravelBike(bike: Bike, owner: ApiSession, helper: ApiSession): Promise<void> {
  await helper.joinBike(bike);
  await helper.setNickname('bike', bike.id, 'Red one');
  await owner.raiseFlag(bike.id, 'Rear brake rubs on climbs', getPastTimestamp(2));
}
