import type { RequestErrorCode } from '@/api/errors';
import type { DistanceUnit, Schemas } from '@/api/types';

/** An event as a form describes it. Without `at`, it happened when it was queued. */
export type EventInput = Omit<Schemas['CreateEventRequest'], 'id' | 'at' | 'createdAt'> & {
  at?: string;
};

/** A change that works offline. */
export type Write =
  | { type: 'create_event'; bikeId: string; event: EventInput }
  | { type: 'remove_event'; bikeId: string; eventId: string }
  | { type: 'raise_flag'; bikeId: string; text: string }
  | { type: 'resolve_flag'; bikeId: string; flagId: string }
  | { type: 'edit_notes'; bikeId: string; text: string }
  | { type: 'set_unit'; bikeId?: never; unit: DistanceUnit };

export type PendingWrite = Write & {
  /** Also the id of the event, flag or notes edit that the write creates. */
  id: string;
  createdAt: string;
  /** Set once the server has refused the write, which then stays until it is discarded. */
  errorCode: RequestErrorCode | null;
};

export type PendingWriteOf<Type extends Write['type']> = Extract<PendingWrite, { type: Type }>;

/** A write that adds a timeline entry. */
export type PendingEventWrite = PendingWriteOf<'create_event' | 'raise_flag' | 'resolve_flag'>;
