import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

/** Errors whose messages the JavaScript engine writes from a fixed template. */
const TEMPLATE_ERROR_TYPES = ["TypeError", "RangeError", "ReferenceError"];

/** Errors whose messages hold only a status and an error code. */
const CODE_ERROR_TYPES = ["ApiError", "RejectionError"];

const QUOTED_TEXT = /["'`].*["'`]/gs;
const EMAIL_ADDRESS = /\S+@\S+/g;
const REDACTED = "[redacted]";

function scrubMessage({ type = "", value = "" }: Exception): string {
  if (CODE_ERROR_TYPES.includes(type)) return value;
  if (!TEMPLATE_ERROR_TYPES.includes(type)) return REDACTED;
  return value.replace(QUOTED_TEXT, REDACTED).replace(EMAIL_ADDRESS, REDACTED);
}

/** Sentry parses a message line such as "3rd/long" as a frame, which then has no line number. */
function scrubFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames
    .filter((frame) => frame.lineno !== undefined)
    .map((frame) => ({ ...frame, vars: undefined }));
}

function scrubException(exception: Exception): Exception {
  const { type, mechanism, stacktrace } = exception;
  return {
    type,
    value: scrubMessage(exception),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: scrubFrames(stacktrace.frames) },
  };
}

/** Copies only the fields that cannot hold an email address or a card's contents. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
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
    tags: { source: event.tags?.source },
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
