/* Backgrounds of the Light and Dark themes, shown until the app applies its theme. */
html {
  color-scheme: light dark;
  background-color: light-dark(#ffffff, #171d26);
  scrollbar-color: var(--border) transparent;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
  height: 100%;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

/* Text fields indicate focus with their caret or their own border. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

/*
 * The stack hides covered screens with `display: none`. FlashList rows then measure 0 px,
 * so the list renders all of them and blocks the tab.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
