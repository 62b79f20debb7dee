import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** The source map restores the function's name from its position. */
function redactFrame({ filename, lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename, lineno, colno, in_app };
}

/** The stack parser reads the lines of a multi-line message too, and can take one for a frame. */
function isBundleFrame({ filename }: StackFrame): boolean {
  return /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/.test(filename ?? '');
}

function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(isBundleFrame).map(redactFrame) },
  };
}

/** Copies the fields that cannot hold user input. Messages, breadcrumbs, tags and the user are left out. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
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
    sdk,
    debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}
