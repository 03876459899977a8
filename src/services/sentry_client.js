import {captureException, init} from '@sentry/react-native';
import appConfig from '../../app.json';
import {sanitizeCrashEvent} from '../utils/crash_events';

/** Starts Sentry for `dsn` and returns the function that reports a caught error. */
export function startSentry(dsn) {
  init({
    dsn,
    release: `minuted@${appConfig.expo.version}`,
    beforeSend: sanitizeCrashEvent,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // Events of the native SDKs bypass `beforeSend`, and can quote strings from memory.
    enableNative: false,
  });
  return captureException;
}
