import {createContext, useContext} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {FONTS, getCssFontFamily} from '../../../common/fonts';
import {THEMES} from '../../../common/themes';

const getFontFamily = family =>
  Platform.OS === 'web' ? getCssFontFamily(family) : family;

function buildTypography({textFont, timeFont}) {
  const {isMonospace} = FONTS[textFont];
  const buildStyle = (fontSize, lineHeight, fontWeight = '400') => ({
    fontFamily: getFontFamily(textFont),
    // Monospace glyphs are wider, so they are set smaller.
    fontSize: isMonospace ? Math.round(fontSize * 0.89) : fontSize,
    lineHeight,
    fontWeight,
  });
  return {
    display: buildStyle(26, 34, '600'),
    title: buildStyle(20, 28, '600'),
    heading: buildStyle(17, 24, '600'),
    entry: buildStyle(17, 26),
    body: buildStyle(16, 22),
    strong: buildStyle(16, 22, '600'),
    detail: buildStyle(15, 22),
    label: buildStyle(13, 18, '600'),
    caption: buildStyle(13, 18),
    time: {
      fontFamily: getFontFamily(timeFont),
      fontSize: 13,
      lineHeight: 18,
      fontVariant: ['tabular-nums'],
    },
  };
}

/** The tokens of each theme, with its `name` and its text styles in `typography`. */
export const APP_THEMES = Object.fromEntries(
  Object.entries(THEMES).map(([name, tokens]) => [
    name,
    {...tokens, name, typography: buildTypography(tokens)},
  ]),
);

export const ThemeContext = createContext(APP_THEMES.light);

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the style sheet `buildStyles(theme)`, which is built once per theme. */
export function createStylesHook(buildStyles) {
  const styleSheets = {};
  return function useStyles() {
    const theme = useTheme();
    styleSheets[theme.name] ??= StyleSheet.create(buildStyles(theme));
    return styleSheets[theme.name];
  };
}
