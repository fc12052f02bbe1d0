import { buildRiddenBike, createPlanner } from '@test/alertPlanner';
import { ALEX, buildAccount, buildFlag, SAM } from '@test/factories';

function buildFlaggedBike(flag = {}) {
  return buildRiddenBike(0, {}, { flags: [buildFlag(flag)] });
}

test('someone else’s flag is shown at once', () => {
  expect(createPlanner()(buildFlaggedBike()).notifications).toMatchObject([
    {
      title: 'Problem flagged: Road Bike',
      body: 'Sam Okafor: Rear brake rubs',
      channel: 'flags',
      fireAtMs: null,
    },
  ]);
});

test('the viewer’s own flag never alerts', () => {
  expect(createPlanner()(buildFlaggedBike({ raisedBy: ALEX.id })).notifications).toEqual([]);
});

test('the author’s nickname is shown with their real name', () => {
  const account = buildAccount({
    nicknames: [{ targetType: 'user', targetId: SAM.id, text: 'Shop' }],
  });

  expect(createPlanner()(buildFlaggedBike(), { account }).notifications).toMatchObject([
    { body: 'Shop (Sam Okafor): Rear brake rubs' },
  ]);
});

test('markup and placeholders in a flag stay text', () => {
  const text = '<b>&</b> {{person}} $t(common.cancel) $&';

  expect(createPlanner()(buildFlaggedBike({ text })).notifications).toMatchObject([
    { body: `Sam Okafor: ${text}` },
  ]);
});

test('a reopened flag does not alert again', () => {
  const planBike = createPlanner();
  planBike(buildFlaggedBike());
  planBike(buildRiddenBike(0));

  expect(planBike(buildFlaggedBike()).notifications).toEqual([]);
});
