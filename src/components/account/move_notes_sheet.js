import {useState} from 'react';
import {formatCount} from '../../../common/plural';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {ProgressBar} from '../feedback/progress_bar';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {LiveText} from './live_text';
import {useRequest} from './use_request';

/** Offers the notes of `offer`, one of `account.noteOffers`, to the open database. */
export function MoveNotesSheet({offer, onClose}) {
  const {account, toasts} = useStore();
  const {isBusy, errorMessage, runRequest} = useRequest();
  const [progress, setProgress] = useState(0);
  const {noteCount, ownerEmail} = offer;
  const notes = formatCount(noteCount, 'note');
  const pronoun = noteCount === 1 ? 'it' : 'them';

  async function moveNotes() {
    await account.acceptOffer(offer, {onProgress: setProgress});
    toasts.showToast(`${notes} moved`);
  }

  return (
    <Sheet
      title={`Move ${notes} here?`}
      onClose={onClose}
      footer={
        <>
          <Button
            label={`Move ${notes}`}
            isBusy={isBusy}
            onPress={() => runRequest(moveNotes)}
          />
          <Button
            variant="secondary"
            label="Don’t move"
            disabled={isBusy}
            onPress={() => onClose()}
          />
        </>
      }>
      <AppText>
        This device has {notes} written while nobody was signed in. Move{' '}
        {pronoun} to your journal only if you wrote {pronoun}.
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {ownerEmail
          ? `Notes that you don’t move stay in the journal of ${ownerEmail}. Until that account signs in again, you can move them from Settings.`
          : `You can also move ${pronoun} later, from Settings.`}
      </AppText>
      {isBusy && <ProgressBar label="Moving notes" fraction={progress} />}
      {errorMessage && (
        <LiveText variant="detail" isError>
          {errorMessage}
        </LiveText>
      )}
    </Sheet>
  );
}
