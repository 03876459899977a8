import {readRecentTags} from '../../../src/database/tag_suggestions';
import {createMemoryDevice} from '../../fakes/memory_device';
import {buildEntries} from '../../support/records';

async function storeEntries(items) {
  const {repository, database} = await createMemoryDevice().openRepository();
  const entries = buildEntries(items);
  await repository.saveChanges({entries});
  const readTags = options => readRecentTags(database, {limit: 10, ...options});
  return {repository, entries, readTags};
}

test('tags are listed once, most recently used first', async () => {
  const {readTags} = await storeEntries(['#bug #api', '#todo', '#Bug']);
  expect(await readTags()).toEqual(['bug', 'todo', 'api']);
  expect(await readTags({limit: 2})).toEqual(['bug', 'todo']);
});

test('a prefix is matched literally, and an exact match comes first', async () => {
  const {readTags} = await storeEntries(['#a_', '#a_b', '#axb', '#工作 #工𠮷']);
  expect(await readTags({prefix: 'a_'})).toEqual(['a_', 'a_b']);
  expect(await readTags({prefix: '工'})).toEqual(['工作', '工𠮷']);
  expect(await readTags({prefix: 'z'})).toEqual([]);
});

test('a tag that only the excluded entry has is left out', async () => {
  const {entries, readTags} = await storeEntries(['#bug', '#bug #bu']);
  expect(await readTags({prefix: 'b', excludedEntryId: entries[1].id})).toEqual(
    ['bug'],
  );
});

test('the tags of a deleted entry are left out', async () => {
  const {repository, entries, readTags} = await storeEntries(['#bug']);
  await repository.saveChanges({entries: [{...entries[0], deletedAt: 1}]});
  expect(await readTags()).toEqual([]);
});
