import {addDays, MINUTE_MS} from '../common/time';
import {createAppendedSortKey} from '../src/utils/sort_keys';

// Later than every line that the samples date today.
const LAST_SAMPLE_TIME = '09:40';

/** Stores the sample notes. Their ids are fixed, so a second call replaces the first one's. */
export async function loadSampleNotes({clock, repository, services}) {
  const [{SAMPLE_NOTES}, {default: pictures}] = await Promise.all([
    import('./sample_notes/notes'),
    import('./sample_notes/pictures.json'),
  ]);
  let idCount = 0;
  const createSampleId = () =>
    `5a3b1e00-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

  function getTimestamp(day, time) {
    const wallClockMs = Date.parse(`${day}T${time}:00Z`);
    const tzOffsetMin = services.locale.getTzOffsetMin(wallClockMs);
    return {createdAt: wallClockMs - tzOffsetMin * MINUTE_MS, tzOffsetMin};
  }

  async function storePicture(name, entry) {
    const {base64, width, height} = pictures[name];
    const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
    const id = createSampleId();
    return {
      id,
      entryId: entry.id,
      createdAt: entry.createdAt,
      width,
      height,
      bytes: bytes.length,
      localPath: await repository.imageFiles.writeImage(id, bytes),
    };
  }

  // Early in the morning the samples end yesterday, so that no entry is in the future.
  const lastDay =
    getTimestamp(clock.today, LAST_SAMPLE_TIME).createdAt <= Date.now()
      ? clock.today
      : addDays(clock.today, -1);
  const records = {notes: [], entries: [], images: []};
  for (const days of Object.values(SAMPLE_NOTES)) {
    const note = {id: createSampleId()};
    let sortKey = null;
    for (const [daysAgo, lines] of days) {
      for (const [line, ...pictureNames] of lines.map(item => [item].flat())) {
        const entry = {
          id: createSampleId(),
          noteId: note.id,
          text: line.slice(6),
          ...getTimestamp(addDays(lastDay, -daysAgo), line.slice(0, 5)),
        };
        entry.createdAt += (line.length % 60) * 1000;
        sortKey = createAppendedSortKey(sortKey, entry.createdAt);
        note.createdAt ??= entry.createdAt;
        records.entries.push({...entry, sortKey});
        for (const name of pictureNames) {
          records.images.push(await storePicture(name, entry));
        }
      }
    }
    records.notes.push(note);
  }
  await repository.saveChanges(records);
}
