import assert from 'node:assert/strict';
import {addSyncCalls, createJpeg} from './sync_records.js';

/** Signs in a Pro user who has a note, an uploaded image and a share link. */
export async function createPopulatedAccount(app) {
  const user = addSyncCalls(await app.signIn());
  const {note, entry, image} = await user.pushNote();
  const jpeg = await createJpeg().toBuffer();
  await user.uploadImage(image.id, jpeg);
  const {id, width, height} = image;
  const linkRequest = {
    noteId: note.id,
    snapshot: {
      theme: 'light',
      entries: [
        {
          day: '2027-01-06',
          time: '09:00',
          text: entry.text,
          images: [{id, width, height}],
        },
      ],
    },
  };
  const {status, body: link} = await user.sendRequest('POST', '/links', {
    json: linkRequest,
  });
  assert.equal(status, 201);
  return {user, note, entry, image, jpeg, link, linkRequest};
}
