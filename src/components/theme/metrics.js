import {Platform, useWindowDimensions} from 'react-native';

export const PAGE_MARGIN = 16;
export const RADIUS = 12;
export const TOUCH_TARGET_SIZE = 44;
export const ICON_SIZE = 22;
export const EDITOR_MAX_WIDTH = 720;
export const FORM_MAX_WIDTH = 440;
export const SIDEBAR_WIDTH = 340;

const TWO_PANE_MIN_WIDTH = 900;

export function useIsTwoPane() {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}

/** Tells whether the primary pointer is a mouse or trackpad. */
export function hasMousePointer() {
  return (
    Platform.OS === 'web' && !globalThis.matchMedia('(pointer: coarse)').matches
  );
}
