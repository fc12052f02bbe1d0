import type { AlertStage } from './types';

/** `resetAt` is parsed, because the phone and the server format the same instant differently. */
export function getCycleKey(subjectId: string, resetAt: string | null): string {
  return `${subjectId}/${resetAt === null ? 0 : Date.parse(resetAt)}`;
}

/** Also the id of the alert's notification. */
export function getAlertKey(cycleKey: string, stage: AlertStage): string {
  return `${cycleKey}/${stage}`;
}
