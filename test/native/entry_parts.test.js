import {fireEvent, screen} from '@testing-library/react-native';
import {Keyboard, View} from 'react-native';
import {TimeDetailsArea} from '../../src/components/entry/time_details_area';
import {readRowTexts, typeLines, typeText} from '../support/native_editor';
import {BASE_TIME} from '../support/records';
import {advanceTime, pressButton, renderApp} from '../support/render_app';

test('tapping a time shows its details, which close on a second tap or on typing', async () => {
  View.prototype.measureInWindow.mockImplementation(onMeasure =>
    onMeasure(0, 0, 56, 36),
  );
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();
  for (const offsetSeconds of [5, 254, 1000]) {
    jest.setSystemTime(BASE_TIME + offsetSeconds * 1000);
    await typeLines(['answer']);
  }

  await pressButton('09:04');
  expect(screen.getByTestId('time-details')).toHaveTextContent(
    '09:04:14Since the day’s first entry0:04:09Next entry12 min later',
  );
  fireEvent(screen.UNSAFE_getByType(TimeDetailsArea).children[0], 'touchStart');
  await pressButton('09:04');
  expect(screen.queryByTestId('time-details')).toBeNull();

  await pressButton('09:16');
  expect(screen.getByText('None yet')).toBeVisible();
  await typeText('more');
  await advanceTime(300);
  expect(screen.queryByTestId('time-details')).toBeNull();
  expect(dismissKeyboard).not.toHaveBeenCalled();
});

test('a tap on a suggestion completes the tag', async () => {
  await renderApp();
  await typeLines(['#budget #todo']);
  await typeText('#');
  await typeText('b');
  await advanceTime(300);
  await typeText('u');
  expect(screen.getByTestId('tag-suggestion')).toHaveTextContent('#budget');
  await pressButton('#budget');
  expect(readRowTexts()).toEqual(['#budget #todo', '#budget ']);
  expect(screen.queryByTestId('tag-suggestions')).toBeNull();
});
