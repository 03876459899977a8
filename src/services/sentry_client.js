import {captureException, init} from '@sentry/react-native';
import {sanitizeCrashEvent} from '../utils/crash_events';

/** Starts Sentry for `dsn` and returns the function that reports a caught error. */
export function startSentry(dsn) {
  init({
    dsn,
    beforeSend: sanitizeCrashEvent,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // Events of the native SDKs bypass `beforeSend`, and can quote strings from memory.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return captureException;
}
