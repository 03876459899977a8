import {PixelRatio} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {APP_THEMES} from '../theme/theme';

export const ROW_PADDING_TOP = 5;
export const ROW_PADDING_BOTTOM = 6;
/** Space below the last entry, in which a tap starts a new line. */
export const FOOTER_HEIGHT = 96;
export const LONG_PRESS_DELAY_MS = 400;

export const getLineHeight = () =>
  APP_THEMES.light.typography.entry.lineHeight * PixelRatio.getFontScale();

export const getHeadingHeight = () =>
  Math.ceil(TOUCH_TARGET_SIZE * Math.max(1, PixelRatio.getFontScale()));
