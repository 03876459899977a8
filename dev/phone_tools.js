import {DevSettings, NativeModules} from 'react-native';

/** Returns the origin of the Metro server, which forwards API requests to the dev server. */
export const getMetroOrigin = () =>
  new URL(NativeModules.SourceCode.getConstants().scriptURL).origin;

export function addDevMenuItems({billing, loadSampleNotes}) {
  Object.entries({
    'Load sample notes': loadSampleNotes,
    'Store: refuse next purchase': billing.refuseNextPurchase,
    'Store: cancel next purchase': billing.cancelNextPurchase,
    'Store: defer next purchase': billing.deferNextPurchase,
    'Store: approve purchase': billing.approvePurchase,
    'Store: renew subscription': billing.renewSubscription,
    'Store: lapse subscription': billing.lapseSubscription,
  }).forEach(([title, runCommand]) =>
    DevSettings.addMenuItem(title, () => runCommand()),
  );
}
