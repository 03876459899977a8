window.addEventListener('load', () =>
  navigator.serviceWorker?.register('/service_worker.js'),
);
