/**
 * Competes for the lock `name` with the other app instances, and calls `onChange(isHeld)` when
 * this one gains or loses it. `steal` resolves once it is held. A phone runs one instance.
 */
export function requestLock(name, onChange) {
  onChange(true);
  return {async steal() {}, release: () => onChange(false)};
}
