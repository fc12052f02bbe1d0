import type { Account, Bike } from '@/api/types';

import { buildReminder, NOW } from './factories';
import { pressControl, renderApp } from './renderApp';

export const SAVE_REMINDER_ROUTE = 'PUT /v1/bikes/{bikeId}/reminders/{id}';

/** Renders the app on the Reminders tab of `bike`, with a server that stores reminders. */
export async function renderReminders(bike: Bike, account?: Account) {
  const app = await renderApp({ bikes: [bike], account });
  const { server } = app;
  const listOtherReminders = (id: string) =>
    server.bikes[0].reminders.filter((reminder) => reminder.id !== id);

  server.handlers[SAVE_REMINDER_ROUTE] = ({ params: { id }, body }) => {
    const reminder = buildReminder({ id, lastDoneAt: NOW.toISOString(), ...body });
    return server.storeBike({ ...bike, reminders: [...listOtherReminders(id), reminder] });
  };
  server.handlers['DELETE /v1/bikes/{bikeId}/reminders/{id}'] = ({ params }) =>
    server.storeBike({ ...bike, reminders: listOtherReminders(params.id) });

  await pressControl(/^Road Bike/);
  await pressControl(/^Reminders/, 'tab');
  return {
    ...app,
    listSavedReminders: () => server.listRequestBodies(SAVE_REMINDER_ROUTE),
  };
}
