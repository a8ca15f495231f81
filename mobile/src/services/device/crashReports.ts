import * as Sentry from '@sentry/react-native';

/** Starts reporting crashes if there is a DSN. Returns the function that reports a caught one. */
export function startCrashReports(dsn: string | null): (error: unknown) => void {
  if (!dsn) return () => undefined;

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs carry console text and addresses, and native ones bypass `beforeBreadcrumb`.
    maxBreadcrumbs: 0,
    beforeSend: withoutUserContent,
  });
  return (error) => {
    Sentry.captureException(error);
  };
}

/** Lists what may leave the phone: the build, the kind of device, and where the code failed. */
function withoutUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app: event.contexts?.app, device: event.contexts?.device, os: event.contexts?.os },
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}

/** An error's message can quote anything: what was typed, an e-mail address or a position. */
function withoutMessage({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  return { type, mechanism, stacktrace: { frames: stacktrace?.frames?.filter(pointsAtCode) } };
}

/** A stack begins with the message, and Sentry can mistake a line of that for a frame. */
function pointsAtCode(frame: Sentry.StackFrame): boolean {
  const isNative = frame.platform !== undefined;
  return isNative || frame.colno !== undefined;
}
