import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import type { Account, Bike } from '@/api/types';
import { App } from '@/App';
import type { AppServices } from '@/services/appServices';

import { createFakeServices, type FakeServices } from './fakes/services';
import { InMemoryServer } from './InMemoryServer';
import { startSession } from './startSession';

/** Renders the whole app on the Garage, signed in as Alex and synced. */
export async function renderApp({ bikes, account }: { bikes?: Bike[]; account?: Account } = {}) {
  const server = new InMemoryServer(bikes, account);
  const services = createFakeServices(server);
  const { engine } = await startSession(services);
  await launchApp(services);
  const listSentEvents = () => server.listRequestBodies('POST /v1/bikes/{bikeId}/events');
  return { server, services, engine, listSentEvents };
}

export async function launchApp(services: AppServices) {
  await services.openDatabase();
  render(<App services={services} />);
  await advanceTime();
}

/** Advances the fake clock, in steps so that effects can start timers of their own. */
export async function advanceTime(durationMs = 900) {
  for (let step = 0; step < 3; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / 3));
  }
}

/** Presses a control, then lets its requests and animations finish. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

export async function pickDate(fieldLabel: string, date: Date) {
  await pressControl(new RegExp(`^${fieldLabel}, date`));
  fireEvent(screen.getByTestId('date-picker'), 'change', date);
}

/** Changes the network state, then lets the resulting sync finish. */
export async function setConnected(services: FakeServices, isConnected: boolean) {
  act(() => services.network.setConnected(isConnected));
  await advanceTime();
}
