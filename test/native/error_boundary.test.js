import {act, screen} from '@testing-library/react-native';
import {mockDatabases} from 'expo-sqlite';
import {typeText} from '../support/native_editor';
import {advanceTime, pressButton, renderApp} from '../support/render_app';

test('saves pending text and reports the error when rendering fails', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const reportError = jest.fn();
  const store = await renderApp({crashReporter: {reportError}});
  await typeText('typed just now');
  act(() => store.toasts.showToast({invalidChild: true}));
  await advanceTime();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(expect.any(Error));
  expect(mockDatabases.get('minuted.db')('SELECT text FROM entries')).toEqual([
    {text: 'typed just now'},
  ]);
  store.toasts.dismissToast();
  await pressButton('Try again');
  expect(await screen.findByText('typed just now')).toBeOnTheScreen();
});
