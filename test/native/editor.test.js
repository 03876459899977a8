import {readRows, typeText} from '../support/native_editor';
import {renderApp} from '../support/render_app';

test('the first launch opens a note, and typing gives its line the current time', async () => {
  await renderApp();
  await typeText('hello');
  expect(readRows()).toEqual([{time: '09:00', text: 'hello', imageCount: 0}]);
});
