import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** In a browser a frame can name the page's whole address, with a sign-in code in its query. */
const scriptName = (address: string) => `app:///${/([^/?#]*)(?:[?#]|$)/.exec(address)?.[1] ?? ''}`;

const scrubFrame = (frame: StackFrame): StackFrame => ({
  filename: frame.filename && scriptName(frame.filename),
  function: frame.function,
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

/** The message is left out: it can quote a place, a name or a whole row. */
const scrubException = ({ type, mechanism, stacktrace }: Exception): Exception => ({
  type,
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: { frames: stacktrace?.frames?.map(scrubFrame) },
});

/**
 * Copies the few fields that may leave the phone, so that whatever a later SDK adds stays behind.
 */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
