// Runs before the first paint. `src/services/appearance.web.js` stores the colour.
document.documentElement.style.backgroundColor =
  localStorage.getItem('startupBackground') ?? '';
