import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useOpenUrl} from '../account/footer_links';
import {MoveNotesSheet} from '../account/move_notes_sheet';
import {formatPaidPeriod, OUTCOME_NOTICES} from '../account/purchase_text';
import {SignOutSheet} from '../account/sign_out_sheet';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useStore} from '../store_context';

function RouteCell({route, ...props}) {
  const navigation = useNavigation();
  return (
    <Cell hasChevron onPress={() => navigation.navigate(route)} {...props} />
  );
}

/** A cell that opens `sheet`, a component that takes `onClose` and `sheetProps`. */
function SheetCell({sheet: SheetComponent, sheetProps, ...props}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Cell onPress={() => setIsOpen(true)} {...props} />
      {isOpen && (
        <SheetComponent onClose={() => setIsOpen(false)} {...sheetProps} />
      )}
    </>
  );
}

const PlanCell = observer(() => {
  const store = useStore();
  const {isPro, isExpiryUnconfirmed} = store.account;
  if (isPro) {
    return (
      <RouteCell
        route="Upgrade"
        label="Minuted Pro"
        description={formatPaidPeriod(store)}
      />
    );
  }
  if (isExpiryUnconfirmed) {
    return (
      <RouteCell
        route="Upgrade"
        label="Minuted Pro"
        description="Renewal not confirmed yet"
      />
    );
  }
  const {isPending, isUnconfirmed} = store.purchases;
  return (
    <RouteCell
      route="Upgrade"
      color="accent"
      label={isUnconfirmed ? 'Finish setting up Pro' : 'Upgrade to Pro'}
      value={isPending ? 'Pending' : undefined}
    />
  );
});

const RestoreCell = observer(() => {
  const {account, purchases, toasts} = useStore();
  const navigation = useNavigation();

  async function restorePurchases() {
    await purchases.restorePurchases();
    if (purchases.outcome || account.isPro) {
      toasts.showToast(
        OUTCOME_NOTICES[purchases.outcome]?.message ?? 'Minuted Pro restored',
      );
      purchases.dismissOutcome();
    } else if (navigation.isFocused()) {
      navigation.navigate(purchases.needsAccount ? 'SignIn' : 'Upgrade');
    }
  }

  return (
    <Cell
      label="Restore purchases"
      value={purchases.operation === 'restore' ? 'Restoring…' : undefined}
      disabled={purchases.operation !== null}
      onPress={restorePurchases}
    />
  );
});

export const AccountSection = observer(() => {
  const {account, purchases} = useStore();
  const openUrl = useOpenUrl();
  const {isAvailable, managementUrl} = purchases.billing;
  return (
    <View style={styles.section}>
      <CellGroup>
        {account.needsSignIn && (
          <RouteCell route="SignIn" label="Sign in again" color="accent" />
        )}
        <PlanCell />
        {!account.isSignedIn && <RouteCell route="SignIn" label="Sign in" />}
        {account.isSignedIn && (
          <RouteCell route="ShareLinks" label="Share links" />
        )}
        {account.isPro && managementUrl && (
          <Cell
            label="Manage subscription"
            onPress={() => openUrl(managementUrl)}
          />
        )}
        {isAvailable && <RestoreCell />}
        {account.noteOffers.map(offer => (
          <SheetCell
            key={offer.sourceName}
            sheet={MoveNotesSheet}
            sheetProps={{offer}}
            label="Notes written while signed out"
            value={offer.noteCount}
            hasChevron
          />
        ))}
      </CellGroup>
      {account.isSignedIn && (
        <CellGroup>
          <Cell label="Account" description={account.email} />
          <SheetCell sheet={SignOutSheet} label="Sign out" />
          <RouteCell
            route="DeleteAccount"
            label="Delete account"
            color="danger"
          />
        </CellGroup>
      )}
    </View>
  );
});

const styles = StyleSheet.create({section: {gap: 12}});
