import type { PushChannel, PushMessage } from '@/services/pushChannel';
import { Emitter } from '@/services/subscription';

/** Records registrations, and delivers the messages that a test sends while one is in force. */
export class RecordingPushChannel implements PushChannel {
  readonly deliveredMessages: PushMessage[] = [];
  registeredToken: string | null = null;

  private readonly messages = new Emitter<PushMessage>();

  register(getToken: () => string) {
    this.registeredToken = getToken();
    return {
      remove: () => {
        this.registeredToken = null;
      },
    };
  }

  onMessage(listener: (message: PushMessage) => void) {
    return this.messages.subscribe(listener);
  }

  sendMessage(message: PushMessage = 'bike_changed') {
    if (this.registeredToken === null) return;
    this.deliveredMessages.push(message);
    this.messages.emit(message);
  }
}
