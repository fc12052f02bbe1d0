import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { createAthleteRoutes } from './athlete-routes';
import { createAuthorizeRoutes } from './authorize-routes';
import { createControlRoutes } from './control-routes';
import { findById } from './errors';
import { renderAthletePage } from './pages/athlete-page';
import { renderHomePage } from './pages/home-page';
import type { StravaState } from './state';
import { createTokenRoutes } from './token-routes';
import { createSubscriptionRoutes } from './webhooks';

interface FakeStravaOptions {
  /** The listen address, and the callback domain that OAuth redirects may use besides loopback. */
  host: string;
  port: number;
  state: StravaState;
  /** Awaited before each response, so no client holds a token that a restart would lose. */
  saveState?: () => Promise<void>;
}

export interface FakeStrava {
  url: string;
  close: () => void;
}

export async function startFakeStrava(options: FakeStravaOptions): Promise<FakeStrava> {
  const listener = getRequestListener(createApp(options).fetch, { overrideGlobalObjects: false });
  const server = createServer(listener).listen(options.port, options.host);
  await once(server, 'listening');
  return {
    url: `http://${options.host}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

function createApp({ host, state, saveState }: FakeStravaOptions): Hono {
  const app = new Hono();
  app.use('/static/*', serveStatic({ root: __dirname }));
  app.use(async (_context, next) => {
    await next();
    await saveState?.();
  });

  app.route('/oauth', createAuthorizeRoutes(state, host));
  app.route('/oauth', createTokenRoutes(state));
  app.route('/api/v3', createAthleteRoutes(state));
  app.route('/api/v3/push_subscriptions', createSubscriptionRoutes(state));

  app.route('/control', createControlRoutes(state));
  app.get('/', (context) => context.html(renderHomePage(state)));
  app.get('/athletes/:id', (context) => {
    const athlete = findById(state.athletes, context.req.param('id'), 'athleteNotFound');
    return context.html(renderAthletePage(athlete));
  });
  return app;
}
