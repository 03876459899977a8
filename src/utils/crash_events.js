import {pick} from 'es-toolkit/object/pick';

const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const BUNDLE_FILE_PATTERN =
  /\/(index\.android\.bundle|main\.jsbundle|[\w-]+-[\da-f]{32}\.js)$/;

// A line of a multi-line message can parse as a frame, and a frame can name the page's URL.
// Function names are therefore dropped too; source maps restore them.
function sanitizeFrames(frames = []) {
  return frames
    .filter(frame => BUNDLE_FILE_PATTERN.test(frame.filename))
    .map(frame => pick(frame, ['filename', 'lineno', 'colno', 'in_app']));
}

function sanitizeException({type, mechanism = {}, stacktrace}) {
  return {
    type: /^\w*(Error|Exception|Rejection)$/.test(type) ? type : 'Error',
    mechanism: pick(mechanism, ['type', 'handled']),
    stacktrace: {frames: sanitizeFrames(stacktrace?.frames)},
  };
}

/**
 * Reduces a Sentry `event` to error types, code locations and versions. Messages are dropped,
 * because SQL, JSON and validation errors quote their input.
 */
export function sanitizeCrashEvent(event) {
  return {
    ...pick(event, EVENT_FIELDS),
    exception: {values: (event.exception?.values ?? []).map(sanitizeException)},
  };
}
