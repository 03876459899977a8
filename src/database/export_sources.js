import {formatNoteTitle} from '../../common/text';
import {buildTitleSubquery} from './notes';

/** Reads a map from each of `noteIds` to the title of that note. */
export async function readNoteTitles(database, noteIds) {
  const rows = await database.executeQuery(
    `SELECT ids.value AS noteId, ${buildTitleSubquery('ids.value')} AS title
      FROM json_each(?) AS ids`,
    [JSON.stringify(noteIds)],
  );
  return new Map(rows.map(row => [row.noteId, formatNoteTitle(row.title)]));
}
