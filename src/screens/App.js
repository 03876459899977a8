import {observer} from 'mobx-react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from '../components/feedback/error_boundary';
import {SaveFailureBanner} from '../components/feedback/save_failure_banner';
import {ToastHost} from '../components/feedback/toast_host';
import {ImageFlatteningHost} from '../components/images/image_flattening_host';
import {KeyboardAvoidingArea} from '../components/keyboard/keyboard_avoiding_area';
import {StoreContext, useStore} from '../components/store_context';
import {ThemeProvider} from '../components/theme/theme_provider';
import {createRootStore} from '../stores/Root';
import {RootStack} from './stacks/RootStack';
import {StartupScreen} from './startup/Startup';

const AppContent = observer(() => {
  const {databaseName, isStateLoaded, openError} = useStore();
  // Nothing is drawn until the theme is known.
  if (!isStateLoaded && !openError) {
    return null;
  }
  return (
    <ThemeProvider>
      <KeyboardAvoidingArea>
        <ErrorBoundary>
          {databaseName ? <RootStack key={databaseName} /> : <StartupScreen />}
          <ToastHost />
          <ImageFlatteningHost />
        </ErrorBoundary>
        <SaveFailureBanner />
      </KeyboardAvoidingArea>
    </ThemeProvider>
  );
});

/** Starts the app on `services` and returns its root component and root store. */
export function createApp(services) {
  const store = createRootStore(services);
  store.openDatabase();
  const App = () => (
    <StoreContext value={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContent />
      </SafeAreaProvider>
    </StoreContext>
  );
  return {App, store};
}
