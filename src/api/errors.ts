import { t } from '@/i18n';
import { errors as errorMessages } from '@/i18n/en';

import type { Schemas } from './types';

/** `network`: no response arrived. `unexpected`: the response was not one of the API's. */
export type RequestErrorCode = Schemas['ErrorCode'] | 'network' | 'unexpected';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    /** Null unless the API itself responded. */
    readonly status: number | null,
    message: string,
  ) {
    super(message);
  }

  /** The same request can succeed later. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** A SQLite transaction failed and was rolled back, usually because the phone's storage is full. */
export class StorageError extends Error {}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'unexpected';
}

export function describeErrorCode(code: RequestErrorCode): string {
  // A newer server can send a code that this version has no message for.
  return t(code in errorMessages ? `errors.${code}` : 'errors.unexpected');
}

/** Returns the user-facing message for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof StorageError) return t('errors.storage');
  return describeErrorCode(getErrorCode(error));
}
