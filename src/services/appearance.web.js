/** Applies `theme` to what React does not draw: the page, focus rings and browser chrome. */
export function applyTheme(theme, followsSystem) {
  const {style} = document.documentElement;
  style.backgroundColor = theme.background;
  style.colorScheme = theme.isDark ? 'dark' : 'light';
  style.setProperty('--accent', theme.accent);
  style.setProperty('--border', theme.border);
  document.querySelector('meta[name=theme-color]').content = theme.background;
  // `public/startup.js` reads this before the first paint.
  localStorage.setItem(
    'startupBackground',
    followsSystem ? '' : theme.background,
  );
}
