import {isPermanentlyDeleted} from '../../common/conflicts.js';
import {SYNC_TABLES} from '../../common/sync_schemas.js';
import {deleteImageFiles} from '../images/files.js';
import {lockCursors, publishCursor} from './cursors.js';
import {parsePush, planPush, readReferencedRecords} from './push_plan.js';
import {
  insertAbsentRecords,
  readRecordsByIds,
  upsertRecords,
} from './records.js';

/** Stores `body`, which has passed `pushRequestSchema`, in one transaction. */
export function storePush(server, userId, body) {
  const push = parsePush(body);
  return server.runTransaction(async client => {
    const {epoch, latestCursor, recordByteCount} = await lockCursors(
      client,
      userId,
    );
    const storedRecords = await readReferencedRecords(push, (table, ids) =>
      readRecordsByIds(client, userId, table, ids),
    );
    const {records, copies, addedByteCount, response} = planPush(push, {
      storedRecords,
      previousCursor: latestCursor,
      recordByteCount,
      now: Date.now(),
    });

    for (const table of SYNC_TABLES) {
      await upsertRecords(client, userId, table, records[table]);
    }
    const copyByteCount = await insertAbsentRecords(
      client,
      userId,
      'entries',
      copies,
    );
    await deleteImageFiles(
      client,
      userId,
      records.images.filter(isPermanentlyDeleted).map(({id}) => id),
    );
    if (response.latestCursor > latestCursor) {
      await publishCursor(
        server,
        client,
        userId,
        response.latestCursor,
        addedByteCount + copyByteCount,
      );
    }
    return {epoch, ...response};
  });
}
