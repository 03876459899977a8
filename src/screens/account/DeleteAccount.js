import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {CodeForm} from '../../components/account/code_form';
import {FactList} from '../../components/account/fact_list';
import {useOpenUrl} from '../../components/account/footer_links';
import {Intro} from '../../components/account/intro';
import {Notice} from '../../components/account/notice';
import {useLeaveScreen} from '../../components/account/use_leave_screen';
import {useRequest} from '../../components/account/use_request';
import {Button} from '../../components/controls/button';
import {ScreenHeader} from '../../components/header/screen_header';
import {FormScreen} from '../../components/screen';
import {useStore} from '../../components/store_context';

const CONSEQUENCES = [
  {
    icon: CloudOff,
    iconColor: 'danger',
    title: 'Your cloud backup is erased',
    description:
      'Synced notes, images and share links are deleted for good, and every device is signed out.',
  },
  {
    icon: Smartphone,
    iconColor: 'secondaryText',
    title: 'Notes on this device stay',
    description: 'You can keep writing without an account.',
  },
  {
    icon: CreditCard,
    iconColor: 'secondaryText',
    title: 'A subscription is not cancelled',
    description:
      'Cancel it separately in the store where you bought it, or you will still be charged.',
  },
];

const ConsequencesStep = observer(({onCodeSent, onSignIn}) => {
  const {account, purchases} = useStore();
  const {isBusy, errorMessage, runRequest} = useRequest();
  const openUrl = useOpenUrl();
  const {managementUrl} = purchases.billing;
  return (
    <>
      <Intro icon={UserX} iconColor="danger" title="Delete account">
        {account.email}
      </Intro>
      <FactList facts={CONSEQUENCES} />
      <View style={styles.actions}>
        {errorMessage && <Notice isError message={errorMessage} />}
        {account.needsSignIn ? (
          <Button label="Sign in again to continue" onPress={onSignIn} />
        ) : (
          <Button
            variant="danger"
            label="Send confirmation code"
            isBusy={isBusy}
            onPress={() =>
              runRequest(() =>
                account.requestCode(account.email).then(onCodeSent),
              )
            }
          />
        )}
        {managementUrl && (
          <Button
            variant="secondary"
            label="Manage subscription"
            onPress={() => openUrl(managementUrl)}
          />
        )}
      </View>
    </>
  );
});

export const DeleteAccountScreen = observer(({navigation}) => {
  const {account, toasts} = useStore();
  // The session for which a code was sent; signing in again uses that code up.
  const [confirmingToken, setConfirmingToken] = useState();
  useLeaveScreen(!account.isSignedIn);

  async function deleteAccount(code) {
    await account.deleteAccount(code);
    toasts.showToast('Account deleted. Your notes are still on this device');
  }

  return (
    <FormScreen header={<ScreenHeader />}>
      {account.token && account.token === confirmingToken ? (
        <CodeForm
          isDestructive
          email={account.email}
          submitLabel="Delete account for good"
          onSubmit={deleteAccount}
        />
      ) : (
        <ConsequencesStep
          onCodeSent={() => setConfirmingToken(account.token)}
          onSignIn={() => navigation.navigate('SignIn')}
        />
      )}
    </FormScreen>
  );
});

const styles = StyleSheet.create({actions: {gap: 12}});
