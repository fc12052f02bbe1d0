import { z } from 'zod';

import type { Bike, Chain, DistanceUnit } from '@/api/types';
import { t } from '@/i18n';

import { CHAIN_KINDS } from './chainKinds';
import { hasChainLabel } from './chainLabels';
import { createNumberSchema, createOptionalDistanceSchema, createTextSchema } from './fieldSchemas';
import {
  INITIAL_DISTANCE_RANGE,
  MAX_NAME_LENGTH,
  MAX_QUICK_LINK_SPLITS,
  WEAR_LIMIT_PERCENT_RANGE,
  type PercentRange,
} from './limits';
import { parseNumber } from './parseNumber';

/** Text with an optional percent sign in, a number within `range` out. */
export function createPercentSchema({ min, max }: PercentRange) {
  const message = t('chains.wear.outOfRange', { min, max });
  return z
    .string()
    .transform((text) => parseNumber(text.replace(/%\s*$/, '')))
    .transform((parsed) => ('value' in parsed ? parsed.value : NaN))
    .pipe(z.number(message).min(min, message).max(max, message));
}

export function createNewChainSchema(bike: Bike, unit: DistanceUnit) {
  const distanceSchema = createOptionalDistanceSchema({ unit, range: INITIAL_DISTANCE_RANGE });
  return z
    .object({
      ...createCommonFields(bike),
      distanceSinceApplyM: distanceSchema,
      distanceSinceDegreaseM: distanceSchema,
      totalDistanceM: distanceSchema,
      quickLinkSplits: createSplitCountSchema(),
      shouldFit: z.boolean(),
    })
    .refine(
      ({ totalDistanceM, distanceSinceApplyM, distanceSinceDegreaseM }) =>
        totalDistanceM === null ||
        totalDistanceM >= Math.max(distanceSinceApplyM ?? 0, distanceSinceDegreaseM ?? 0),
      { path: ['totalDistanceM'], message: t('chains.add.totalTooLow') },
    );
}

export function createChainEditSchema(bike: Bike, chain: Chain) {
  return z.object({
    ...createCommonFields(bike, chain),
    wearLimitPercent: createPercentSchema(WEAR_LIMIT_PERCENT_RANGE),
  });
}

function createCommonFields(bike: Bike, editedChain?: Chain) {
  // A retired chain's label is free for its replacement.
  const otherChains = bike.chains.filter(
    ({ id, state }) => id !== editedChain?.id && state !== 'retired',
  );
  return {
    label: createTextSchema(MAX_NAME_LENGTH, t('chains.form.nameRequired')).refine(
      (label) => label === editedChain?.label || !hasChainLabel(otherChains, label),
      t('chains.form.nameTaken'),
    ),
    kind: z.enum(CHAIN_KINDS),
    presetId: z.string().nullable(),
  };
}

function createSplitCountSchema() {
  const message = t('chains.add.splitsInvalid', { max: MAX_QUICK_LINK_SPLITS });
  return z
    .string()
    .transform((text) => text.trim() || '0')
    .pipe(createNumberSchema())
    .pipe(z.number().int(message).min(0, message).max(MAX_QUICK_LINK_SPLITS, message));
}
