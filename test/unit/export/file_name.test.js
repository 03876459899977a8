import fc from 'fast-check';
import {assignFileNames, createFileName} from '../../../src/export/file_name';

test.each([
  ['Standup: 7/1 #retro', 'Standup 7 1 retro.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['会議の議事録 🎉', '会議の議事録 🎉.pdf'],
  ['invoice\u202efdp.exe', 'invoice fdp.exe.pdf'],
  ['[draft] Plan', 'draft Plan.pdf'],
  ['CON', 'Note CON.pdf'],
  ['Wait...', 'Wait.pdf'],
  ['???', 'Note.pdf'],
])('names the file of %j %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('keeps any name within one path segment of 255 bytes', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 400, size: 'max'}),
      title => {
        const name = createFileName(title, 'png', ' (100 of 250)');
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        expect(name).not.toMatch(/^\.|[/\\\p{Cc}\p{Cs}]/u);
      },
    ),
    {seed: 4},
  );
});

test('gives a file URL without the characters that `java.net.URI` rejects', () => {
  for (let code = 0; code < 128; code++) {
    const name = createFileName(`a${String.fromCharCode(code)}b`, 'pdf');
    expect(new URL(`file:///${name}`).pathname).toMatch(
      /^\/[\w%.~!$&'()*+,;=@-]+$/,
    );
  }
});

test('numbers several files so that they sort in order', () => {
  const names = assignFileNames(Array(12).fill({}), 'Log', 'png').map(
    ({name}) => name,
  );
  expect(names[1]).toBe('Log (02 of 12).png');
  expect([...names].sort()).toEqual(names);
});
