import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {mockDatabases} from 'expo-sqlite';
import {getTimeZone} from 'react-native-localize';
import {THEMES} from '../../common/themes';
import * as databases from '../../src/services/databases';
import {getTzOffsetMin} from '../../src/services/locale';
import {buildEntries} from '../support/records';
import {
  closeApp,
  pressButton,
  renderApp,
  seedRecords,
} from '../support/render_app';

beforeEach(() => seedRecords({entries: buildEntries(['Standup'])}));

test('explains a newer schema and leaves the database untouched', async () => {
  const executeSql = mockDatabases.get('minuted.db');
  executeSql('PRAGMA user_version = 999');
  const changeCount = executeSql('SELECT total_changes()');
  await renderApp();
  expect(screen.getByText('Minuted needs an update')).toBeOnTheScreen();
  expect(executeSql('SELECT total_changes()')).toEqual(changeCount);
  expect(executeSql('PRAGMA user_version')).toEqual([{user_version: 999}]);
});

test('explains a database that cannot be opened, and opens it on retry', async () => {
  const openDatabase = jest
    .fn()
    .mockRejectedValue(new Error('SQLITE_CANTOPEN'));
  await renderApp({databases: {openDatabase}});
  expect(screen.getByText('Your notes could not be opened')).toBeOnTheScreen();
  openDatabase.mockImplementation(databases.openDatabase);
  await pressButton('Try again');
  expect(await screen.findByText('Standup')).toBeOnTheScreen();
});

test('keeps the chosen theme across a restart', async () => {
  await renderApp();
  await pressButton('Settings');
  expect(screen.getByRole('radio', {name: 'System'})).toBeChecked();
  await pressButton('Dark', 'radio');
  await closeApp();
  await renderApp();
  expect(screen.getByText('Notes')).toHaveStyle({color: THEMES.dark.text});
});

test.each(['{"theme":', '{"theme":"unknown"}'])(
  'opens the notes although the stored settings are %s',
  async json => {
    await AsyncStorage.setItem('settings', json);
    const store = await renderApp();
    expect(await screen.findByText('Standup')).toBeOnTheScreen();
    expect(store.settings.theme).toBe('system');
  },
);

test('repeats the deletion of a database without an error', async () => {
  await databases.deleteDatabase('minuted');
  await databases.deleteDatabase('minuted');
  expect(mockDatabases.has('minuted.db')).toBe(false);
});

test.each([
  ['Asia/Kathmandu', '2027-01-07T18:15:30Z', 345],
  ['America/Los_Angeles', '2027-01-01T03:00:00Z', -480],
  ['America/Los_Angeles', '2027-07-01T19:00:00Z', -420],
])('derives the offset of %s at %s', (timeZone, isoTime, expectedOffset) => {
  getTimeZone.mockReturnValueOnce(timeZone);
  expect(getTzOffsetMin(Date.parse(isoTime))).toBe(expectedOffset);
});
