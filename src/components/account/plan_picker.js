import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {createStylesHook, useTheme} from '../theme/theme';
import {Notice} from './notice';

const PERIOD_LABELS = {year: 'Yearly', month: 'Monthly'};

const formatPrice = ({displayPrice, period}) => `${displayPrice} a ${period}`;

function PlanOption({product, isSelected, ...props}) {
  const styles = useStyles();
  const label = PERIOD_LABELS[product.period];
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${formatPrice(product)}`}
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      {...props}>
      <AppText variant={isSelected ? 'strong' : 'body'}>{label}</AppText>
      <AppText color={isSelected ? 'text' : 'secondaryText'}>
        {formatPrice(product)}
      </AppText>
    </Touchable>
  );
}

/** The subscriptions at the store's prices, with the purchase button and the renewal terms. */
export const PlanPicker = observer(({onPurchase}) => {
  const {purchases} = useStore();
  const styles = useStyles();
  const theme = useTheme();
  const [selectedId, setSelectedId] = useState(null);
  useEffect(() => {
    purchases.loadProducts();
  }, [purchases]);

  const {billing, operation, products} = purchases;
  if (products === null) {
    return (
      <ActivityIndicator
        aria-label="Loading prices"
        color={theme.accent}
        style={styles.spinner}
      />
    );
  }
  if (products.length === 0) {
    return (
      <>
        <Notice
          title="Prices could not be loaded"
          message={`Check your connection, and that you are signed in to your ${billing.storeName} account.`}
        />
        <Button label="Try again" onPress={() => purchases.loadProducts()} />
      </>
    );
  }
  const selectedProduct =
    products.find(({id}) => id === selectedId) ?? products[0];
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {products.map(product => (
          <PlanOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            disabled={operation !== null}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <Button
        label="Continue"
        isBusy={operation !== null}
        onPress={() => onPurchase(selectedProduct.id)}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        Renews automatically at {formatPrice(selectedProduct)}, charged to your{' '}
        {billing.storeName} account. Cancel there any time, at least 24 hours
        before it renews.
      </AppText>
    </>
  );
});

const useStyles = createStylesHook(theme => ({
  spinner: {height: 174},
  options: {gap: 8},
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    padding: 13,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  selectedOption: {borderColor: theme.accent},
}));
