import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

function filterFrame({ filename, function: functionName, lineno, colno, in_app }: StackFrame) {
  return { filename, function: functionName, lineno, colno, in_app };
}

/** Omits `value`, the error message, which can quote a card, a note or an email address. */
function filterException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(filterFrame) },
  };
}

/**
 * Sentry's `beforeSend`. Rebuilds `event` from an allow list, so a field that a later SDK version
 * adds is not sent either. Returns null, which discards the event, when it has no exception.
 *
 * `mechanism.handled` is no criterion: the SDK sets it to true for unhandled promise rejections.
 */
export function filterCrashEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions?.length) {
    return null;
  }
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: exceptions.map(filterException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
