import {
  mapTables,
  SYNC_TABLES,
  takeWithinTextLimit,
} from '../../common/sync_schemas.js';

/**
 * Builds `{records, nextCursor, hasMore}` from `candidates`, which holds the first `limit + 1`
 * changed records of each table. `latestCursor` is the user's highest `serverUpdatedAt`, from the
 * same snapshot; it is never below `purgeCursor`.
 */
export function buildPullPage(candidates, {limit, latestCursor}) {
  const changes = SYNC_TABLES.flatMap(table => candidates[table]).sort(
    (left, right) => left.serverUpdatedAt - right.serverUpdatedAt,
  );
  const page = takeWithinTextLimit(
    changes.slice(0, limit),
    record => record.text ?? '',
  );
  const hasMore = page.length < changes.length;
  const nextCursor = hasMore ? page.at(-1).serverUpdatedAt : latestCursor;
  const records = mapTables(table =>
    candidates[table].filter(record => record.serverUpdatedAt <= nextCursor),
  );
  return {records, nextCursor, hasMore};
}
