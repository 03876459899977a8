import {createTombstoneFields} from '../../../src/utils/tombstones';
import {createMemoryDevice} from '../../fakes/memory_device';
import {buildEntries} from '../../support/records';

const entries = buildEntries(['first', 'second']);
let device, repository, services, database;

const readRows = () =>
  database.executeQuery('SELECT * FROM entries ORDER BY sortKey');
const readTexts = async () => (await readRows()).map(({text}) => text);

beforeEach(async () => {
  device = createMemoryDevice();
  ({repository, services, database} = await device.openRepository());
  await repository.saveChanges({entries});
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

/** Makes the autosave of `text` overdue. Resolves to a function that lets it proceed. */
async function suspendAutosave(text) {
  const {executeBatch} = database;
  let resumeWrite;
  const resumption = new Promise(resolve => (resumeWrite = resolve));
  jest
    .spyOn(database, 'executeBatch')
    .mockImplementationOnce(statements =>
      resumption.then(() => executeBatch(statements)),
    );
  repository.queueChanges({entries: [{...entries[0], text}]});
  await jest.advanceTimersByTimeAsync(300);
  return () => {
    resumeWrite();
    return repository.flush();
  };
}

test.each([
  ['edit', {text: 'newer'}],
  ['permanent deletion', {...createTombstoneFields('permanent'), text: ''}],
])(
  'a write that resumes after its replay does not revert a later %s',
  async (_name, fields) => {
    const resumeAutosave = await suspendAutosave('overdue');
    const otherTab = await device.openRepository();
    const [entry] = await readRows();
    expect(entry.text).toBe('overdue');
    await otherTab.repository.saveChanges({entries: [{...entry, ...fields}]});

    expect(await resumeAutosave()).toBe(true);

    expect(await readRows()).toMatchObject([fields, {text: 'second'}]);
  },
);

test('typing after a replay is saved without a conflict copy', async () => {
  const resumeAutosave = await suspendAutosave('overdue');
  repository.queueChanges({entries: [{...entries[0], text: 'retyped'}]});
  await device.openRepository();

  await resumeAutosave();

  expect(await database.executeQuery('SELECT text FROM entries')).toEqual([
    {text: 'retyped'},
    {text: 'second'},
  ]);
});

test.each([
  ['the log has not changed for 1 s', () => jest.advanceTimersByTime(1000)],
  ['it is shown', tab => tab.services.lifecycle.emit('foreground')],
  ['it saves', tab => tab.repository.saveChanges({})],
  ['it is typed in', tab => tab.repository.queueChanges({})],
])('another tab replays a log once %s', async (_name, trigger) => {
  const otherTab = await device.openRepository();
  const listener = jest.fn();
  otherTab.repository.subscribe(listener);
  await suspendAutosave('overdue');
  for (let count = 0; count < 5; count++) {
    otherTab.services.recoveryStorage.emit();
    await otherTab.repository.flush();
    await jest.advanceTimersByTimeAsync(300);
  }
  expect(listener).not.toHaveBeenCalled();

  trigger(otherTab);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readTexts()).toEqual(['overdue', 'second']);
  expect(listener.mock.calls).toMatchObject([[{source: 'recovery'}]]);
});

test.each([
  ['is not JSON', '{"entries": ['],
  ['has another shape', 'null'],
  [
    'violates a constraint',
    JSON.stringify({
      notes: [{id: 'a', versionId: 'old:1'}],
      entries: [],
      images: [],
    }),
  ],
])('a log that %s blocks no save and no other log', async (_name, json) => {
  const key = 'recovery.1.minuted.old';
  services.recoveryStorage.setItem(key, json);
  await suspendAutosave('logged');
  const otherTab = await device.openRepository();
  otherTab.repository.queueChanges({
    entries: [{...entries[1], text: 'second edit'}],
  });

  expect(await otherTab.repository.flush()).toBe(true);

  expect(await readTexts()).toEqual(['logged', 'second edit']);
  expect(services.recoveryStorage.getKeys()).toEqual([key]);
});

test('a log that met a full disk is replayed by the next save', async () => {
  await suspendAutosave('logged');
  database.writeError = new Error('SQLITE_FULL');
  const otherTab = await device.openRepository();
  database.writeError = null;

  await otherTab.repository.flush();

  expect(await readTexts()).toEqual(['logged', 'second']);
});
