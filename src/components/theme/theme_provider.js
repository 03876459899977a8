import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useStore} from '../store_context';
import {APP_THEMES, ThemeContext} from './theme';

export const ThemeProvider = observer(({children}) => {
  const {services, settings} = useStore();
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const followsSystem = settings.effectiveTheme === 'system';
  const theme =
    APP_THEMES[followsSystem ? systemTheme : settings.effectiveTheme];

  useLayoutEffect(() => {
    services.appearance.applyTheme(theme, followsSystem);
  }, [services, theme, followsSystem]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
});
