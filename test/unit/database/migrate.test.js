import {
  migrateDatabase,
  MIGRATIONS,
  NewerSchemaError,
} from '../../../src/database/migrate';
import {createMemoryDriver} from '../../fakes/sqlite';

const readSchema = async database => ({
  version: (await database.executeQuery('PRAGMA user_version'))[0].user_version,
  objects: await database.executeQuery('SELECT sql FROM sqlite_schema'),
});

test('lets two tabs migrate the same database at once', async () => {
  const database = await createMemoryDriver();
  await Promise.all([migrateDatabase(database), migrateDatabase(database)]);
  expect((await readSchema(database)).version).toBe(MIGRATIONS.length);
});

test('leaves a database with a newer schema untouched', async () => {
  const database = await createMemoryDriver();
  await migrateDatabase(database, [...MIGRATIONS, ['CREATE TABLE later (a)']]);
  const schema = await readSchema(database);
  await expect(migrateDatabase(database)).rejects.toThrow(NewerSchemaError);
  expect(await readSchema(database)).toEqual(schema);
});

test('rolls back a migration that fails midway', async () => {
  const database = await createMemoryDriver();
  await migrateDatabase(database);
  const schema = await readSchema(database);
  await expect(
    migrateDatabase(database, [...MIGRATIONS, ['DROP TABLE notes', 'INVALID']]),
  ).rejects.toThrow('syntax error');
  expect(await readSchema(database)).toEqual(schema);
});
