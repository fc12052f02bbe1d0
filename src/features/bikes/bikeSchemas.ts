import { z } from 'zod';

import type { DistanceUnit, Schemas } from '@/api/types';
import { CHAIN_KINDS } from '@/domain/chainKinds';
import { createOptionalDistanceSchema, createTextSchema } from '@/domain/fieldSchemas';
import { INITIAL_DISTANCE_RANGE, MAX_NAME_LENGTH } from '@/domain/limits';
import { t } from '@/i18n';

export type ChainSetup = z.input<ReturnType<typeof createChainSetupSchema>>;

export function createBikeNameSchema() {
  return createTextSchema(MAX_NAME_LENGTH, t('bikes.name.required'));
}

/** A new bike's first chain: form values in, request body out. */
export function createChainSetupSchema(unit: DistanceUnit) {
  return z
    .object({
      id: z.string(),
      kind: z.enum(CHAIN_KINDS),
      presetId: z.string().nullable(),
      distanceSinceApplyM: createOptionalDistanceSchema({ unit, range: INITIAL_DISTANCE_RANGE }),
    })
    .transform((setup): Schemas['CreateChainRequest'] => ({
      ...setup,
      label: t('bikes.chainSetup.firstChainLabel'),
      // A degreased chain is oiled afterwards, so its degrease is at least as far back.
      distanceSinceDegreaseM: setup.kind === 'oil' ? setup.distanceSinceApplyM : null,
    }));
}
