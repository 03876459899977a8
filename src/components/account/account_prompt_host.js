import {useNavigation} from '@react-navigation/native';
import {when} from 'mobx';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useStore} from '../store_context';
import {MoveNotesSheet} from './move_notes_sheet';

/** Reminds, at launch, of a purchase without an account: Google Play refunds it after three days. */
function usePurchaseReminder() {
  const {account, purchases, toasts} = useStore();
  const navigation = useNavigation();
  useEffect(() => {
    if (purchases.isPurchaseExpected) {
      return when(
        () => purchases.isUnconfirmed,
        () => {
          if (!account.isSignedIn && !purchases.operation) {
            toasts.showToast('Sign in to turn on Pro', {
              label: 'Sign in',
              onPress: () => navigation.navigate('SignIn'),
            });
          }
        },
      );
    }
  }, [account, navigation, purchases, toasts]);
}

/** Shows the account prompts that belong to no screen. */
export const AccountPromptHost = observer(() => {
  const {account} = useStore();
  usePurchaseReminder();
  const offer = account.noteOffers.find(({isDismissed}) => !isDismissed);
  return offer ? (
    <MoveNotesSheet
      key={offer.sourceName}
      offer={offer}
      onClose={() => account.dismissOffer(offer)}
    />
  ) : null;
});
