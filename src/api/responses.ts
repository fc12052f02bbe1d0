// A captive portal or a proxy can return 200 with a body of its own. A body that replaces cached
// data or dequeues a write must therefore have the expected structure.

import { z } from 'zod';

import { readBody } from './client';
import { RequestError } from './errors';
import type { Account, Bike, Schemas, SyncResponse } from './types';

const eventPageSchema = z.object({ events: z.array(z.unknown()), hasOlderEvents: z.boolean() });
const bikeSchema = eventPageSchema.extend({ id: z.string(), revision: z.number() });
const userSchema = z.object({ id: z.string(), unit: z.string() });
const syncResponseSchema = z.object({
  syncToken: z.string(),
  bikeIds: z.array(z.string()),
  bikes: z.array(bikeSchema),
  user: userSchema,
});

export const readBike = createBodyReader<Bike>(bikeSchema);
export const readEventPage = createBodyReader<Schemas['EventPage']>(eventPageSchema);
export const readSyncResponse = createBodyReader<SyncResponse>(syncResponseSchema);
export const readUser = createBodyReader<Account['user']>(userSchema);

function createBodyReader<Body>(schema: z.ZodType) {
  return async function readCheckedBody(call: Promise<{ data?: Body }>): Promise<Body> {
    const body = await readBody(call);
    const { error } = schema.safeParse(body);
    if (error) throw new RequestError('unexpected', null, `invalid body: ${error.message}`);
    return body;
  };
}
