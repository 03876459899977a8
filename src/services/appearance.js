import * as SplashScreen from 'expo-splash-screen';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance} from 'react-native';

// The splash screen stays until `applyTheme`, so the first frame has the right colours.
SplashScreen.preventAutoHideAsync();

/** Applies `theme` to what React does not draw: the window, the keyboard and system dialogs. */
export function applyTheme(theme, followsSystem) {
  const colorScheme = theme.isDark ? 'dark' : 'light';
  Appearance.setColorScheme(followsSystem ? 'unspecified' : colorScheme);
  setBackgroundColorAsync(theme.background);
  SplashScreen.hide();
}
