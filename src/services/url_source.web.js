/** The navigator reads the address bar itself; `manifest.webmanifest` declares the shortcuts. */
export function createUrlSource() {
  return {prefixes: [location.origin]};
}
