import { z } from 'zod';

import type { DistanceUnit } from '@/api/types';
import { createChainSetupSchema } from '@/features/bikes/bikeSchemas';

type ImportSchema = ReturnType<typeof createImportSchema>;
export type ImportInput = z.input<ImportSchema>;
export type ImportOutput = z.output<ImportSchema>;
export type ImportSelection = ImportOutput['selections'][number];

/** One entry for each selected Strava bike. It is complete with either a chain or a link target. */
export function createImportSchema(unit: DistanceUnit) {
  const selectionSchema = z.object({
    stravaGearId: z.string(),
    name: z.string(),
    newBikeId: z.string(),
    chain: createChainSetupSchema(unit).nullable(),
    /** The unlinked bike to link instead of creating one. */
    linkTargetId: z.string().nullable(),
  });
  return z.object({ selections: z.array(selectionSchema) });
}
