// Runs before the first paint. `src/services/appearance.web.js` stores the colour.
document.documentElement.style.backgroundColor =
  localStorage.getItem('startupBackground') ?? '';

// SQLite loads while the app's scripts do. `src/services/databases.web.js` takes this worker.
globalThis.preloadedWorker = new Worker('/database_worker.js', {
  type: 'module',
});
globalThis.preloadedWorker.onerror = () => delete globalThis.preloadedWorker;
