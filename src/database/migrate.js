import recordsMigration from './migrations/001_records';
import searchMigration from './migrations/002_search';
import syncMigration from './migrations/003_sync';
import deletionsMigration from './migrations/004_deletions';

/** Each element lists the SQL that raises `user_version` by one. Released ones never change. */
export const MIGRATIONS = [
  recordsMigration,
  searchMigration,
  syncMigration,
  deletionsMigration,
];

export class NewerSchemaError extends Error {
  name = 'NewerSchemaError';
}

async function readSchemaVersion(database) {
  const [row] = await database.executeQuery('PRAGMA user_version');
  return row.user_version;
}

/** Fails its transaction unless `user_version` equals `expectedVersion`. */
function buildVersionAssertion(expectedVersion) {
  return [
    `CREATE TEMP TABLE version_assertion (version CHECK (version = ${expectedVersion}))`,
    'INSERT INTO version_assertion SELECT user_version FROM pragma_user_version',
    'DROP TABLE version_assertion',
  ];
}

/**
 * Applies the missing `migrations` in one transaction, so an interrupted run changes nothing.
 * Throws `NewerSchemaError`, without writing, if a later release wrote the database.
 */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const version = await readSchemaVersion(database);
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `user_version ${version} exceeds the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) {
    return;
  }
  try {
    await database.executeBatch(
      [
        ...buildVersionAssertion(version),
        ...migrations.slice(version).flat(),
        `PRAGMA user_version = ${migrations.length}`,
      ].map(sql => ({sql})),
    );
  } catch (error) {
    if ((await readSchemaVersion(database)) === version) {
      throw error;
    }
    // Another tab migrated the database first.
    await migrateDatabase(database, migrations);
  }
}
