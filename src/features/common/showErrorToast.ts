import { describeError } from '@/api/errors';
import { showToast } from '@/components/Toast';

/** For an action that has no form in which to show its failure. */
export function showErrorToast(error: unknown): void {
  showToast({ tone: 'critical', message: describeError(error) });
}
