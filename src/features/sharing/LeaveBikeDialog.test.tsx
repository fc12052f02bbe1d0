import { act, screen } from '@testing-library/react-native';

import { ALEX, buildSharedBike } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { pressControl, renderApp } from '@test/renderApp';

const LEAVE_ROUTE = 'DELETE /v1/bikes/{bikeId}/members/{userId}';

async function openLeaveDialog() {
  await pressControl(/^Road Bike/);
  await pressControl('Bike options');
  await pressControl(/^Leave bike/);
}

test('leaving returns to a garage without the bike', async () => {
  const { server } = await renderApp({ bikes: [buildSharedBike()] });
  server.handlers[LEAVE_ROUTE] = () => {
    server.bikes = [];
  };
  await openLeaveDialog();

  await pressControl('Leave bike');

  expect(server.listRequests(LEAVE_ROUTE)).toMatchObject([{ params: { userId: ALEX.id } }]);
  expect(screen.getByText('No bikes yet')).toBeOnTheScreen();
});

test('the dialog warns of unsent changes', async () => {
  const { server, engine } = await renderApp({ bikes: [buildSharedBike()] });
  server.handlers['POST /v1/bikes/{bikeId}/flags'] = () => createErrorResponse(503, 'unavailable');
  await act(() => engine.enqueueWrites([{ type: 'raise_flag', bikeId: 'bike-1', text: 'Flat' }]));

  await openLeaveDialog();

  expect(screen.getByText(/^1 change you made hasn’t been sent/)).toBeOnTheScreen();
});
