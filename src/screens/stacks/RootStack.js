import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {ExportSheetHost} from '../../components/export/export_sheet_host';
import {NotesPane} from '../../components/notes/notes_pane';
import {SearchShortcut} from '../../components/search/search_shortcut';
import {AccountPromptHost} from '../../components/account/account_prompt_host';
import {useStore} from '../../components/store_context';
import {SIDEBAR_WIDTH, useIsTwoPane} from '../../components/theme/metrics';
import {createStylesHook, useTheme} from '../../components/theme/theme';
import {createLinking} from './linking';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false};

const DOCUMENT_TITLE = {
  formatter: (options, route) =>
    [ROUTES[route?.name]?.title, 'Minuted'].filter(Boolean).join(' · '),
};

function useNavigationTheme() {
  const theme = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.isDark,
      colors: {...DefaultTheme.colors, background: theme.background},
    }),
    [theme],
  );
}

/** The navigation stack, with the notes list beside it in wide windows. */
export function RootStack() {
  const store = useStore();
  const styles = useStyles();
  const isTwoPane = useIsTwoPane();
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [linking] = useState(() => createLinking(store));
  const [selectedNoteId, setSelectedNoteId] = useState();

  const updateSelectedNote = () =>
    setSelectedNoteId(navigationRef.getCurrentRoute()?.params?.noteId);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => {
        store.settings.updateValues({hasLaunched: true});
        updateSelectedNote();
      }}
      onStateChange={updateSelectedNote}>
      <SafeAreaView edges={['left', 'right']} style={styles.panes}>
        {isTwoPane && (
          <View role="navigation" style={styles.sidebar}>
            <NotesPane selectedNoteId={selectedNoteId} />
          </View>
        )}
        <View role="main" style={styles.main}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {Object.entries(ROUTES).map(([name, {component}]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </View>
      </SafeAreaView>
      <SearchShortcut />
      <ExportSheetHost />
      <AccountPromptHost />
    </NavigationContainer>
  );
}

const useStyles = createStylesHook(theme => ({
  panes: {flex: 1, flexDirection: 'row', backgroundColor: theme.background},
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderColor: theme.border,
  },
  main: {flex: 1},
}));
