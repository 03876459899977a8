import Cloud from 'lucide-react-native/icons/cloud';
import Link from 'lucide-react-native/icons/link';
import Palette from 'lucide-react-native/icons/palette';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {FactList} from '../../components/account/fact_list';
import {FooterLinks} from '../../components/account/footer_links';
import {Intro} from '../../components/account/intro';
import {UpgradeActions} from '../../components/account/upgrade_actions';
import {BackButton} from '../../components/header/back_button';
import {ScreenHeader} from '../../components/header/screen_header';
import {FormScreen} from '../../components/screen';
import {useStore} from '../../components/store_context';

const BENEFITS = [
  {
    icon: Cloud,
    title: 'Cloud backup',
    description: 'Every line, safe off your phone',
  },
  {icon: RefreshCw, title: 'Sync', description: 'Phone, tablet and the web'},
  {
    icon: Link,
    title: 'Share links',
    description: 'A read-only page for any note',
  },
  {
    icon: Palette,
    title: 'Extra themes',
    description: 'Paper, Solarized and Midnight',
  },
];

export const UpgradeScreen = observer(({navigation}) => {
  const {account, purchases} = useStore();
  const canPurchase = purchases.billing.isAvailable && !account.isPro;

  // Finds an existing subscription, so that it is not bought twice.
  useEffect(() => {
    if (canPurchase) {
      purchases.checkPurchase();
      return () => purchases.dismissOutcome();
    }
  }, [canPurchase, purchases]);

  function continueToSignIn() {
    if (purchases.needsAccount && navigation.isFocused()) {
      navigation.navigate('SignIn');
    }
  }

  const restoreAction = {
    label: 'Restore purchases',
    disabled: purchases.operation !== null,
    onPress: () => purchases.restorePurchases().then(continueToSignIn),
  };

  return (
    <FormScreen
      header={<ScreenHeader left={<BackButton icon={X} label="Close" />} />}>
      <Intro title="Minuted Pro">
        {account.isPro
          ? 'You have Pro. Thank you.'
          : 'Writing is free. Pro takes it everywhere.'}
      </Intro>
      <FactList facts={BENEFITS} />
      <View style={styles.actions}>
        <UpgradeActions
          onPurchase={productId =>
            purchases.purchaseProduct(productId).then(continueToSignIn)
          }
        />
      </View>
      <FooterLinks actions={canPurchase ? [restoreAction] : []} />
    </FormScreen>
  );
});

const styles = StyleSheet.create({actions: {gap: 12}});
