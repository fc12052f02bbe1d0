import type { AppStateService } from './appState';
import type { NetworkService } from './network';
import { Emitter, type Subscription } from './subscription';

/** `connected` follows every connection, because messages sent before it are not replayed. */
export type PushMessage = 'bike_changed' | 'connected';

export interface PushChannel {
  /** Receives the token holder's messages until the subscription is removed. */
  register(getToken: () => string): Subscription;
  onMessage(listener: (message: PushMessage) => void): Subscription;
}

interface SocketOptions {
  apiUrl: string;
  appState: AppStateService;
  network: NetworkService;
}

const SUBPROTOCOL = 'quietlink';
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** A WebSocket to the server that is open only while the app is active. */
export function createSocketPushChannel({ apiUrl, appState, network }: SocketOptions): PushChannel {
  const url = `${apiUrl.replace(/^http/, 'ws')}/v1/push`;
  const messages = new Emitter<PushMessage>();

  function register(getToken: () => string): Subscription {
    let socket: WebSocket | null = null;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    let retryCount = 0;

    function openSocket() {
      clearTimeout(retryTimeout);
      if (socket || !appState.isActive()) return;
      // As a subprotocol, the token stays out of URLs and access logs.
      socket = new WebSocket(url, [SUBPROTOCOL, getToken()]);
      socket.onopen = () => {
        retryCount = 0;
        messages.emit('connected');
      };
      socket.onmessage = () => messages.emit('bike_changed');
      socket.onclose = () => {
        socket = null;
        retryTimeout = setTimeout(openSocket, getRetryDelayMs(retryCount));
        retryCount += 1;
      };
    }

    function closeSocket() {
      clearTimeout(retryTimeout);
      retryCount = 0;
      if (socket) discardSocket(socket);
      socket = null;
    }

    const setSocketOpen = (isOpen: boolean) => (isOpen ? openSocket() : closeSocket());
    const subscriptions = [appState.onChange(setSocketOpen), network.onChange(setSocketOpen)];
    openSocket();

    return {
      remove() {
        for (const subscription of subscriptions) subscription.remove();
        closeSocket();
      },
    };
  }

  return { register, onMessage: (listener) => messages.subscribe(listener) };
}

function discardSocket(socket: WebSocket): void {
  socket.onclose = null;
  // Android ignores `close` during the handshake, so such a socket still opens.
  socket.onopen = () => socket.close();
  socket.close();
}

/** The jitter spreads the reconnections that follow a server restart. */
function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
