import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {Button} from '../controls/button';
import {useStore} from '../store_context';
import {useOpenUrl} from './footer_links';
import {LiveText} from './live_text';
import {Notice} from './notice';
import {PlanPicker} from './plan_picker';
import {
  formatPaidPeriod,
  OUTCOME_NOTICES,
  PENDING_NOTICE,
} from './purchase_text';

const ActiveSubscription = observer(() => {
  const store = useStore();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const {managementUrl} = store.purchases.billing;
  return (
    <>
      <Notice
        title={formatPaidPeriod(store)}
        message={`Sign in as ${store.account.email} on any device to find your notes there.`}
      />
      <Button label="Done" onPress={() => navigation.goBack()} />
      {managementUrl && (
        <Button
          variant="secondary"
          label="Manage subscription"
          onPress={() => openUrl(managementUrl)}
        />
      )}
    </>
  );
});

/** A notice whose next step is to sign in or, with a valid token, to ask the server again. */
const AccountStep = observer(({title, message, retryLabel}) => {
  const {account} = useStore();
  const navigation = useNavigation();
  const [resultMessage, setResultMessage] = useState(null);

  // Once Pro is active, this component is unmounted.
  async function refreshEntitlement() {
    setResultMessage(null);
    const hasResponse = await account.refreshEntitlement();
    setResultMessage(
      hasResponse
        ? 'No subscription was found yet.'
        : 'Minuted could not check. Make sure that you are online, or try again later.',
    );
  }

  return (
    <>
      <Notice title={title} message={message} />
      {account.token ? (
        <Button
          label={retryLabel}
          isBusy={account.isRefreshing}
          onPress={refreshEntitlement}
        />
      ) : (
        <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      )}
      {account.token && resultMessage && (
        <LiveText variant="detail" isCentered>
          {resultMessage}
        </LiveText>
      )}
    </>
  );
});

function describeUnconfirmedPurchase({token, isRefreshing}) {
  if (!token) {
    return {
      title: 'One step left',
      message: 'Your subscription is paid for. Sign in to turn on Pro.',
    };
  }
  return {
    title: isRefreshing
      ? 'Confirming your purchase'
      : 'Purchase not confirmed yet',
    message:
      'Your subscription is paid for. Pro starts as soon as Minuted can confirm it online.',
    retryLabel: isRefreshing ? 'Confirming' : 'Try again',
  };
}

/** Returns the props of `AccountStep`, or null if the next step is to buy. */
function getAccountStep({account, purchases}) {
  if (purchases.isUnconfirmed) {
    return describeUnconfirmedPurchase(account);
  }
  if (account.isExpiryUnconfirmed) {
    return {
      title: 'Renewal not confirmed yet',
      message: `${account.token ? 'Go online' : 'Sign in again'} so that Minuted can check whether your subscription has renewed.`,
      retryLabel: 'Try again',
    };
  }
  if (!purchases.billing.isAvailable) {
    return {
      title: 'Subscribe in the phone app',
      message: account.token
        ? `Open Minuted on iPhone or Android, sign in as ${account.email} and choose Upgrade to Pro.`
        : 'Get Pro in Minuted for iPhone or Android, then sign in here with the same email.',
      retryLabel: 'Check again',
    };
  }
  return null;
}

/** The part of the Upgrade screen that depends on the subscription's state. */
export const UpgradeActions = observer(({onPurchase}) => {
  const {account, purchases} = useStore();
  if (account.isPro) {
    return <ActiveSubscription />;
  }
  const accountStep = getAccountStep({account, purchases});
  if (accountStep) {
    return <AccountStep {...accountStep} />;
  }
  // The plans stay available while a purchase is pending, because StoreKit reports no decline.
  const notice =
    OUTCOME_NOTICES[purchases.outcome] ??
    (purchases.isPending && PENDING_NOTICE);
  return (
    <>
      {notice && <Notice {...notice} />}
      <PlanPicker onPurchase={onPurchase} />
    </>
  );
});
