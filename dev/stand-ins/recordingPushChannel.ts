import type { PushChannel } from '@/services/pushChannel';

/** Records each message of `channel` in the console, where end-to-end tests also read it. */
export function createRecordingPushChannel(channel: PushChannel): PushChannel {
  channel.onMessage((message) => console.info(`push: ${message}`));
  return channel;
}
