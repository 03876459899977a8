import {SYNC_TABLES} from '../../common/sync_schemas.js';
import {deleteImageFiles} from '../images/files.js';
import {lockCursors, publishCursor} from './cursors.js';
import {
  isPermanentlyDeleted,
  parsePush,
  planPush,
  readReferencedRecords,
} from './push_plan.js';
import {
  insertAbsentRecords,
  readRecordsByIds,
  upsertRecords,
} from './records.js';

/** Stores `body`, which has passed `pushRequestSchema`, in one transaction. */
export function storePush(server, userId, body) {
  const push = parsePush(body);
  return server.runTransaction(async client => {
    const {epoch, latestCursor} = await lockCursors(client, userId);
    const storedRecords = await readReferencedRecords(push, (table, ids) =>
      readRecordsByIds(client, userId, table, ids),
    );
    const {records, copies, response} = planPush(push, {
      storedRecords,
      previousCursor: latestCursor,
      now: Date.now(),
    });

    for (const table of SYNC_TABLES) {
      await upsertRecords(client, userId, table, records[table]);
    }
    await insertAbsentRecords(client, userId, 'entries', copies);
    await deleteImageFiles(
      client,
      userId,
      records.images.filter(isPermanentlyDeleted).map(({id}) => id),
    );
    if (response.latestCursor > latestCursor) {
      await publishCursor(server, client, userId, response.latestCursor);
    }
    return {epoch, ...response};
  });
}
