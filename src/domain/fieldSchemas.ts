import { z } from 'zod';

import type { DistanceUnit } from '@/api/types';
import { t } from '@/i18n';

import type { DistanceRange } from './limits';
import { parseNumber } from './parseNumber';
import { convertFromMetres, convertToMetres, formatDistance, formatDistanceInput } from './units';

const UNIT_SUFFIX = /\s*(?:(kms?|kilomet(?:re|er)s?)|mi|miles?)$/i;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Removes U+0000 and unpaired surrogates, which pasted text can hold and the server refuses. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(/[\0\p{Surrogate}]/gu, '');
}

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(removeInvalidCharacters)
    .trim()
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      t('common.validation.textTooLong', { max: maxLength }),
    );
}

export function createTextSchema(
  maxLength: number,
  requiredMessage: string = t('common.validation.textRequired'),
) {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}

/** Text in, number out. Pipe it into the field's own range. */
export function createNumberSchema() {
  return z
    .string()
    .trim()
    .min(1, t('common.validation.numberRequired'))
    .transform((text, context) => {
      const parsed = parseNumber(text);
      return 'value' in parsed
        ? parsed.value
        : rejectInput(context, t(`common.validation.${parsed.problem}`));
    });
}

interface DistanceOptions {
  unit: DistanceUnit;
  range: DistanceRange;
  /** The stored value that the field shows rounded. Unedited text returns it exactly. */
  initialDistanceM?: number | null;
}

/** Text in the user's unit in, metres out. */
export function createDistanceSchema(options: DistanceOptions) {
  return z
    .string()
    .trim()
    .min(1, t('common.validation.distanceRequired'))
    .transform((text, context) => parseDistance(text, options, context));
}

/** As `createDistanceSchema`, with null for an empty field. */
export function createOptionalDistanceSchema(options: DistanceOptions) {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? null : parseDistance(text, options, context)));
}

function parseDistance(text: string, options: DistanceOptions, context: z.RefinementCtx): number {
  const { unit, range, initialDistanceM } = options;
  if (
    typeof initialDistanceM === 'number' &&
    text === formatDistanceInput(initialDistanceM, unit)
  ) {
    return initialDistanceM;
  }
  const parsed = parseNumber(text.replace(UNIT_SUFFIX, ''));
  if ('problem' in parsed) return rejectInput(context, t(`common.validation.${parsed.problem}`));

  const distanceM = convertToMetres(parsed.value, findTypedUnit(text) ?? unit);
  if (distanceM < range.minM) {
    const problem = range.minM > 0 ? 'distanceNotPositive' : 'distanceNegative';
    return rejectInput(context, t(`common.validation.${problem}`));
  }
  if (distanceM > range.maxM) {
    // Rounded down, so that the stated limit is itself accepted.
    const statedMaxM = convertToMetres(Math.floor(convertFromMetres(range.maxM, unit)), unit);
    return rejectInput(
      context,
      t('common.validation.distanceTooLarge', { max: formatDistance(statedMaxM, unit) }),
    );
  }
  return distanceM;
}

function findTypedUnit(text: string): DistanceUnit | null {
  const match = UNIT_SUFFIX.exec(text);
  return match && (match[1] ? 'km' : 'mi');
}

function rejectInput(context: z.RefinementCtx, message: string): never {
  context.addIssue(message);
  return z.NEVER;
}
