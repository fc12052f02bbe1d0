import { act, screen } from '@testing-library/react-native';

import { buildBike } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, renderApp } from '@test/renderApp';
import { buildRideWrite, CREATE_EVENT_ROUTE, WAX_WRITE } from '@test/startPhone';

async function renderBlockedQueue() {
  const { server, engine } = await renderApp({ bikes: [buildBike()] });
  const acceptEvent = server.handlers[CREATE_EVENT_ROUTE];
  server.handlers[CREATE_EVENT_ROUTE] = () => createErrorResponse(500, 'internal');
  await act(() => engine.enqueueWrites([WAX_WRITE, buildRideWrite(45_000)]));
  await advanceTime();
  return { restoreServer: () => (server.handlers[CREATE_EVENT_ROUTE] = acceptEvent) };
}

test('a write that gets a 500 is counted with those behind it', async () => {
  await renderBlockedQueue();

  expect(screen.getByText('2 changes are waiting to be sent')).toBeOnTheScreen();
});

test('a successful retry removes the banner', async () => {
  const { restoreServer } = await renderBlockedQueue();

  restoreServer();
  await advanceTime(3_000);

  expect(screen.queryByText(/waiting to be sent/)).toBeNull();
});
