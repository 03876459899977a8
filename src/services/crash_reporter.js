/** Returns `{reportError}`. Sentry is loaded, on demand, only if `dsn` is set. */
export function createCrashReporter(dsn) {
  const capturePromise = dsn
    ? import('./sentry_client').then(({startSentry}) => startSentry(dsn))
    : undefined;
  return {
    async reportError(error) {
      (await capturePromise)?.(error);
    },
  };
}
