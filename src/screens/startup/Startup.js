import {observer} from 'mobx-react';
import {Platform} from 'react-native';
import {ErrorView, LoadingView} from '../../components/feedback/status_view';
import {Screen} from '../../components/screen';
import {useStore} from '../../components/store_context';
import {NewerSchemaError} from '../../database/migrate';

const NEWER_SCHEMA_TEXT = {
  title: 'Minuted needs an update',
  message: `A newer version saved these notes, so this one has left them untouched. ${Platform.select(
    {
      web: 'Go online, close every Minuted tab, then open it again.',
      default: 'Update the app to open them.',
    },
  )}`,
};

const OPEN_FAILURE_TEXT = {
  title: 'Your notes could not be opened',
  message: `Nothing has been changed or deleted. ${Platform.select({
    web: 'Check that this browser has free space and lets this site store data. Private windows may not.',
    default: 'Check that this device has free space, or restart it.',
  })}`,
};

/** Shown while no database is open: a spinner, or the reason why it could not be opened. */
export const StartupScreen = observer(() => {
  const {openError, openDatabase} = useStore();
  const text =
    openError instanceof NewerSchemaError
      ? NEWER_SCHEMA_TEXT
      : OPEN_FAILURE_TEXT;
  return (
    <Screen>
      {openError ? (
        <ErrorView {...text} onRetry={openDatabase} />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
});
