import { STRAVA_CLIENT } from '../fake-strava/state';

import { SERVER_DIRECTORY, type Environment } from './environment';
import { waitForUrl, type Command } from './processes';

export const SESSION_SECRET = 'development-only-session-secret-0123456789';
export const WEBHOOK_SECRET = 'development-only-webhook-secret-0123456789';

export function getServerCommand(environment: Environment): Command {
  const { host, databaseUrl, appPort, apiPort, appUrl, apiUrl, stravaUrl } = environment;
  const redirectUris = [
    'quietlink://auth',
    `exp://${host}:${appPort}/--/auth`,
    `${appUrl}/auth`,
    `http://localhost:${appPort}/auth`,
  ];
  return {
    name: 'server',
    command: 'cargo run --example dev-server',
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      BIND_ADDRESS: `${host}:${apiPort}`,
      PUBLIC_URL: apiUrl,
      SESSION_SECRET,
      TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 'development-only').toString('base64'),
      APP_REDIRECT_URIS: redirectUris.join(','),
      STRAVA_CLIENT_ID: STRAVA_CLIENT.id,
      STRAVA_CLIENT_SECRET: STRAVA_CLIENT.secret,
      STRAVA_OAUTH_URL: `${stravaUrl}/oauth`,
      STRAVA_API_URL: `${stravaUrl}/api/v3`,
      STRAVA_WEBHOOK_SECRET: WEBHOOK_SECRET,
      STRAVA_MIN_SYNC_INTERVAL_SECONDS: '1',
      RUST_LOG: process.env.RUST_LOG ?? 'warn',
    },
  };
}

/** Waits until the server responds, then subscribes it to the fake Strava's events. */
export async function subscribeWebhook(
  { apiUrl, stravaUrl }: Environment,
  signal: AbortSignal,
): Promise<void> {
  await waitForUrl(`${apiUrl}/health`, signal);
  const response = await fetch(`${stravaUrl}/api/v3/push_subscriptions`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: STRAVA_CLIENT.id,
      client_secret: STRAVA_CLIENT.secret,
      callback_url: `${apiUrl}/v1/strava/webhook/${WEBHOOK_SECRET}`,
      verify_token: WEBHOOK_SECRET,
    }),
  });
  if (!response.ok) throw new Error(`Webhook subscription failed: ${await response.text()}`);
}
