import {observer} from 'mobx-react';
import {useState} from 'react';
import {formatCount} from '../../../common/plural';
import {AppText} from '../app_text';
import {CellGroup} from '../cells/cell_group';
import {SwitchCell} from '../cells/switch_cell';
import {Button} from '../controls/button';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';
import {LiveText} from './live_text';
import {useRequest} from './use_request';

function describeConsequence({removeNotes, pendingCount, needsSignIn}) {
  if (!removeNotes) {
    return 'Your notes stay on this device, where anyone who uses it can read them.';
  }
  if (needsSignIn) {
    return 'Your session has ended, so your backup cannot be checked. Whatever exists only on this device will be lost for good.';
  }
  return pendingCount > 0
    ? 'Whatever has not synced exists only on this device and will be lost for good.'
    : 'Your notes stay in your account. Sign in with Pro to download them again.';
}

// In a short window the warning scrolls out of view, so the button also names the loss.
function getSubmitLabel({removeNotes, pendingCount}) {
  if (!removeNotes) {
    return 'Sign out and keep notes';
  }
  return pendingCount > 0
    ? `Sign out and lose ${formatCount(pendingCount, 'change')}`
    : 'Sign out and remove notes';
}

export const SignOutSheet = observer(({onClose}) => {
  const {account, sync, toasts} = useStore();
  const [removeNotes, setRemoveNotes] = useState(false);
  const [allDevices, setAllDevices] = useState(false);
  const {isBusy, errorMessage, runRequest} = useRequest();
  const {needsSignIn} = account;
  const {pendingCount} = sync;

  async function signOut() {
    const {databaseName} = account;
    await account.signOut({
      removeNotes,
      allDevices: allDevices && !needsSignIn,
    });
    toasts.showToast(
      account.state.discardedNames.includes(databaseName)
        ? 'Signed out. Restart Minuted to finish removing the notes'
        : 'Signed out',
    );
  }

  return (
    <Sheet
      title="Sign out?"
      onClose={onClose}
      footer={
        <>
          <Button
            variant={removeNotes ? 'danger' : 'primary'}
            label={getSubmitLabel({removeNotes, pendingCount})}
            isBusy={isBusy}
            onPress={() => runRequest(signOut)}
          />
          <Button
            variant="secondary"
            label="Cancel"
            onPress={() => onClose()}
          />
        </>
      }>
      <AppText>
        {pendingCount > 0
          ? `${formatCount(pendingCount, 'change has', 'changes have')} not synced to ${account.email}.`
          : `Everything has synced to ${account.email}.`}
      </AppText>
      <CellGroup>
        <SwitchCell
          label="Remove notes from this device"
          isOn={removeNotes}
          onChange={setRemoveNotes}
        />
        {!needsSignIn && (
          <SwitchCell
            label="Sign out on all devices"
            isOn={allDevices}
            onChange={setAllDevices}
          />
        )}
      </CellGroup>
      <LiveText
        variant="detail"
        isError={removeNotes && (pendingCount > 0 || needsSignIn)}>
        {describeConsequence({removeNotes, pendingCount, needsSignIn})}
      </LiveText>
      {errorMessage && (
        <LiveText variant="detail" isError>
          {errorMessage}
        </LiveText>
      )}
    </Sheet>
  );
});
