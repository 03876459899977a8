import {act, screen} from '@testing-library/react-native';
import {
  mockActionEmitter,
  mockSetInitialAction,
  setItems,
} from 'expo-quick-actions';
import {Linking} from 'react-native';
import {readRowTexts, typeText} from '../support/native_editor';
import {buildEntries} from '../support/records';
import {advanceTime, renderApp, seedRecords} from '../support/render_app';

beforeEach(() => {
  mockSetInitialAction(undefined);
  return seedRecords({entries: buildEntries(['Standup'])});
});

test('continues the last note when a shortcut launches the app', async () => {
  mockSetInitialAction({id: 'continue'});
  await renderApp();
  await typeText('captured');
  expect(readRowTexts()).toEqual(['Standup', 'captured']);
});

test('opens a new note when a link launches the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('minuted://new');
  await renderApp();
  await typeText('captured');
  expect(readRowTexts()).toEqual(['captured']);
});

test('follows each registered shortcut while the app is running', async () => {
  await renderApp();
  expect(screen.queryByTestId('entry-input')).toBeNull();
  const [newNote, continueNote] = setItems.mock.lastCall[0];
  for (const [shortcut, expectedTexts] of [
    [continueNote, ['Standup', 'Continue last note']],
    [newNote, ['New note']],
  ]) {
    act(() => mockActionEmitter.emit(shortcut));
    await advanceTime(100);
    await typeText(shortcut.title);
    expect(readRowTexts()).toEqual(expectedTexts);
  }
});
