import { createApiClient, readBody } from '@/api/client';
import { RequestError } from '@/api/errors';
import type { AppServices } from '@/services/appServices';

const REDIRECT_FAILURES = ['access_denied', 'athlete_limit', 'strava_unavailable'] as const;

export type SignInFailure =
  (typeof REDIRECT_FAILURES)[number] | 'other_athlete' | 'unreachable' | 'unexpected';

class AuthorizationError extends Error {
  constructor(readonly failure: SignInFailure) {
    super(`Strava authorization failed: ${failure}`);
  }
}

export function getSignInFailure(error: unknown): SignInFailure {
  if (error instanceof AuthorizationError) return error.failure;
  return error instanceof RequestError && error.isRetryable ? 'unreachable' : 'unexpected';
}

/** Opens Strava's consent page and returns the new session, or null if the user closed the page. */
export async function authorizeWithStrava(services: AppServices, forceConsent: boolean) {
  const { apiUrl, browser, crypto } = services;
  const api = createApiClient(services);
  // Without this check, an unreachable server would appear as the browser's own error page.
  await api.GET('/health');

  const codeVerifier = crypto.createUuid() + crypto.createUuid();
  const redirectUri = browser.getAuthRedirectUri();
  const query = new URLSearchParams({
    redirectUri,
    codeChallenge: toBase64Url(await crypto.hashSha256(codeVerifier)),
    forceConsent: String(forceConsent),
  });
  const resultUrl = await browser.openAuthSession(
    `${apiUrl}/v1/auth/strava/start?${query}`,
    redirectUri,
  );
  if (resultUrl === null) return null;
  return readBody(api.POST('/v1/sessions', { body: { code: readCode(resultUrl), codeVerifier } }));
}

function readCode(resultUrl: string): string {
  const { searchParams } = new URL(resultUrl);
  const code = searchParams.get('code');
  if (code) return code;
  throw new AuthorizationError(
    REDIRECT_FAILURES.find((failure) => failure === searchParams.get('error')) ?? 'unexpected',
  );
}

function toBase64Url(base64: string): string {
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
