import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native';

export interface CrashReporter {
  /** Does nothing unless `startCrashReporting` was given a DSN. */
  reportError(error: unknown): void;
}

export const crashReporter: CrashReporter = {
  reportError: (error) => void captureException(error),
};

/** Reports uncaught errors and native crashes to Sentry. Without `dsn`, the SDK is not started. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    // Breadcrumbs hold URLs, console text and touch labels. Unlike `beforeSend`, this limit also
    // applies to the native SDKs.
    maxBreadcrumbs: 0,
    // Sessions would report each use of the app, not only its crashes.
    enableAutoSessionTracking: false,
    beforeSend: removeUserData,
  });
}

/** An allow list, so that a field which a later SDK version adds is not sent. */
function removeUserData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const { os, device } = event.contexts ?? {};
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    // `device.name` is often its owner's name.
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(removeErrorMessage) },
  };
}

/** A message can quote a URL, a token or a user's text. The type and stack trace locate the fault. */
function removeErrorMessage({ type, mechanism, stacktrace }: Exception): Exception {
  // The SDK parses a URL in a multi-line message as a frame, which has no column number.
  const frames = stacktrace?.frames?.filter((frame) => frame.colno !== undefined);
  return { type, mechanism, stacktrace: { frames } };
}
