/** The subscriptions that grant Pro. The ids are the same in App Store Connect and Play Console. */
export const PRODUCTS = [
  {id: 'app.minuted.pro.yearly', period: 'year'},
  {id: 'app.minuted.pro.monthly', period: 'month'},
];

export const PRODUCT_IDS = PRODUCTS.map(product => product.id);
