import { isSameDay } from 'date-fns/isSameDay';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { formatShortDate } from '@/domain/dates';
import {
  createDistanceSchema,
  createNumberSchema,
  createOptionalDistanceSchema,
  createOptionalTextSchema,
} from '@/domain/fieldSchemas';
import {
  INITIAL_DISTANCE_RANGE,
  INTERVAL_DISTANCE_RANGE,
  MAX_NAME_LENGTH,
  REMINDER_DAYS_RANGE,
} from '@/domain/limits';
import { listCheckEvents } from '@/domain/reminderChecks';
import { REMINDER_TYPES } from '@/domain/reminderDefaults';
import { t } from '@/i18n';

import {
  findLastDone,
  getInitialLimits,
  isBeforeRideHistory,
  isLastDoneEditable,
  type EditorContext,
  type ReminderFormValues,
} from './reminderForm';

const DAYS_SUFFIX = /(days?|d)\s*$/i;
const NO_LETTERS = /^\P{L}*$/u;

type SaveReminderRequest = Schemas['SaveReminderRequest'];
export type ReminderForm = UseFormReturn<ReminderFormValues, unknown, SaveReminderRequest>;

/** Form values in, request out. It depends on `values`, because hidden fields are not validated. */
export function createReminderSchema(
  values: ReminderFormValues,
  context: EditorContext,
  now: Date,
): z.ZodType<SaveReminderRequest, ReminderFormValues> {
  const distanceSchema = createDistanceSchema({
    unit: context.unit,
    range: INTERVAL_DISTANCE_RANGE,
    initialDistanceM: getInitialLimits(values.type, context).distanceM,
  });
  const changedDate = getChangedDate(values, context, now);
  return z.object({
    type: z.enum(REMINDER_TYPES),
    label: createOptionalTextSchema(MAX_NAME_LENGTH).transform((label) => label || null),
    useDistance: z.boolean(),
    distanceM: createLimitSchema(distanceSchema, values.useDistance),
    useTime: z
      .boolean()
      .refine((useTime) => useTime || values.useDistance, t('reminders.editor.limitRequired')),
    days: createLimitSchema(createDaysSchema(), values.useTime),
    lastDoneAt: createLastDoneAtSchema(changedDate, context, now),
    distanceSinceDoneM: createDistanceSinceSchema(values, context, changedDate !== null),
  });
}

/** A limit that is switched off sends a valid value and omits an invalid one. */
function createLimitSchema(valueSchema: z.ZodType<number, string>, isEnabled: boolean) {
  return isEnabled ? valueSchema : z.string().transform((text) => valueSchema.safeParse(text).data);
}

function createDaysSchema() {
  const { min, max } = REMINDER_DAYS_RANGE;
  const message = t('reminders.editor.daysInvalid', { min, max });
  return z
    .string()
    .overwrite((text) => text.replace(DAYS_SUFFIX, ''))
    .regex(NO_LETTERS, message)
    .pipe(createNumberSchema())
    .pipe(z.int(message).min(min, message).max(max, message));
}

/** The `lastDoneAt` to send; null when the server's own value is the one that the form shows. */
function getChangedDate(
  values: ReminderFormValues,
  context: EditorContext,
  now: Date,
): Date | null {
  if (!isLastDoneEditable(context.bike, values.type)) return null;
  const date = values.lastDoneAt ?? now;
  // The date on display is the chain's, which a reminder of another type does not read.
  if (context.reminder?.type === 'degrease' && values.type !== 'degrease') return date;
  return isSameDay(date, findLastDone(values.type, context)?.lastDoneAt ?? now) ? null : date;
}

function createLastDoneAtSchema(
  changedDate: Date | null,
  { bike, reminder }: EditorContext,
  now: Date,
) {
  const latestCheck = reminder && listCheckEvents(bike, reminder)[0];
  return z
    .date()
    .nullable()
    .transform((_, validation) => {
      if (changedDate && latestCheck && changedDate < new Date(latestCheck.at)) {
        const date = formatShortDate(latestCheck.at, now);
        validation.addIssue(t('reminders.editor.beforeLatestCheck', { date }));
      }
      return changedDate?.toISOString();
    });
}

function createDistanceSinceSchema(
  { type, lastDoneAt }: ReminderFormValues,
  context: EditorContext,
  isDateChanged: boolean,
) {
  const { bike, unit } = context;
  const isVisible = isLastDoneEditable(bike, type) && isBeforeRideHistory(bike, type, lastDoneAt);
  if (!isVisible) return z.string().transform(() => undefined);

  const initialDistanceM = findLastDone(type, context)?.distanceSinceDoneM;
  const options = { unit, range: INITIAL_DISTANCE_RANGE, initialDistanceM };
  // A new date makes the server discard the entered distance, so an unedited one is sent with it.
  return createOptionalDistanceSchema(options).transform((distanceM) =>
    distanceM !== null && (isDateChanged || distanceM !== initialDistanceM) ? distanceM : undefined,
  );
}
