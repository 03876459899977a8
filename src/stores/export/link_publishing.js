import {formatCount, formatEntryCount} from '../../../common/plural';
import {
  isWithinSnapshotLimits,
  MAX_SNAPSHOT_ENTRY_COUNT,
  MAX_SNAPSHOT_IMAGE_COUNT,
  MAX_SNAPSHOT_TEXT_LENGTH,
} from '../../../common/snapshot_limits';
import {NetworkError} from '../../api/ApiClient';
import {createLink} from '../../api/links';
import {reconcileNoteRow} from '../repository/note_deletion';

const SIGN_IN_MESSAGE = 'Sign in under Settings to create a link';

const USER_MESSAGES = {
  offline: 'The link could not be created. Check your connection and try again',
  unauthorized: SIGN_IN_MESSAGE,
  session_inactive: SIGN_IN_MESSAGE,
  pro_required: 'Links need an active Minuted Pro subscription',
  note_not_found: 'This note has not synced yet. Try again in a moment',
  images_not_uploaded:
    'Some photos have not synced yet. Sync the device that added them, or choose a range without them',
  link_quota_exceeded: 'You have too many links. Revoke some in Settings first',
  snapshot_too_large: `A link holds up to ${formatEntryCount(MAX_SNAPSHOT_ENTRY_COUNT)}, ${formatCount(MAX_SNAPSHOT_TEXT_LENGTH, 'character')} and ${formatCount(MAX_SNAPSHOT_IMAGE_COUNT, 'photo')}. Choose a smaller range`,
};

/** A failure to publish whose cause the user can act on. */
class LinkError extends Error {
  name = 'LinkError';

  constructor(code) {
    super(`Publishing the link failed with code ${code}`);
    this.userMessage = USER_MESSAGES[code];
  }
}

// An image record also holds its creation time and its local path.
const omitPrivateFields = ({theme, entries}) => ({
  theme,
  entries: entries.map(({day, time, text, images}) => ({
    day,
    time,
    text,
    images: images.map(({id, width, height}) => ({id, width, height})),
  })),
});

/** Uploads the note and its photos, then publishes `snapshot` and resolves to the link. */
export async function publishLink(root, {noteId, snapshot, task}) {
  const {account, repository, shareLinks, sync} = root;
  const {api} = account;
  if (!isWithinSnapshotLimits(snapshot)) {
    throw new LinkError('snapshot_too_large');
  }
  await task.reportProgress('Syncing the note', 0.2);
  await reconcileNoteRow(repository, noteId);
  // If this fails, the server's answer below names what is missing.
  await sync.syncNow();
  await task.reportProgress('Creating the link', 0.7);

  const link = await createLink(api, {
    noteId,
    snapshot: omitPrivateFields(snapshot),
  }).catch(error => {
    if (error.status === 403) {
      account.refreshEntitlement();
    }
    const code = error instanceof NetworkError ? 'offline' : error.code;
    throw USER_MESSAGES[code] ? new LinkError(code) : error;
  });
  await shareLinks.addLink(link);
  // Cancelling does not abort the request, so that its link is known and can be revoked.
  if (task.isCancelled) {
    await shareLinks.revokeLink(link.id);
  }
  task.throwIfCancelled();
  return link;
}
