import { createApiClient, readBody, REQUEST_TIMEOUT_MS } from './client';

function createClient(fetch: (request: Request) => Promise<unknown>) {
  const session = new AbortController();
  const api = createApiClient(
    { apiUrl: 'https://api.quietlink.test', fetch: fetch as never },
    { getToken: () => 'token', signal: session.signal },
  );
  const sendSync = () => readBody(api.POST('/v1/sync', { body: { syncToken: 'abc' } }));
  return { session, sendSync };
}

/** What Expo's fetch returns on Android when the connection drops after the headers. */
const STALLED_RESPONSE = { status: 200, text: () => new Promise(() => {}) };

test('a body that never settles times out', async () => {
  const { sendSync } = createClient(async () => STALLED_RESPONSE);

  const error = sendSync().catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await error).toMatchObject({ code: 'network', isRetryable: true });
});

test('closing the session aborts the request in progress', async () => {
  const fetch = jest.fn().mockResolvedValue(STALLED_RESPONSE);
  const { session, sendSync } = createClient(fetch);
  const error = sendSync().catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(0);

  session.abort();

  expect(await error).toMatchObject({ code: 'network' });
  expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
});

test('a closed session sends nothing', async () => {
  const fetch = jest.fn();
  const { session, sendSync } = createClient(fetch);
  session.abort();

  await expect(sendSync()).rejects.toThrow('the session is closed');

  expect(fetch).not.toHaveBeenCalled();
});

describe('with the Request and Response classes of React Native', () => {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  const nodeClasses = {
    Headers: globalThis.Headers,
    Request: globalThis.Request,
    Response: globalThis.Response,
  };
  beforeEach(() => void Object.assign(globalThis, { Headers, Request, Response }));
  afterEach(() => void Object.assign(globalThis, nodeClasses));

  test('the request keeps its body and headers', async () => {
    const { sendSync } = createClient(async (request) => {
      const echo = { body: await request.json(), headers: Object.fromEntries(request.headers) };
      return new Response(JSON.stringify(echo));
    });

    expect(await sendSync()).toEqual({
      body: { syncToken: 'abc' },
      headers: { authorization: 'Bearer token', 'content-type': 'application/json' },
    });
  });

  test('an API error keeps its code and status', async () => {
    const body = JSON.stringify({ code: 'not_a_member', message: 'not a member' });
    const { sendSync } = createClient(async () => new Response(body, { status: 403 }));

    await expect(sendSync()).rejects.toMatchObject({ code: 'not_a_member', status: 403 });
  });
});
