import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';
import {createApp} from '../src/screens/App';
import {createServices} from '../src/services';
import {createFakeBilling} from './fake_billing';
import {loadSampleNotes} from './sample_notes';

// Metro removes this `require` from the web bundle.
const phoneTools = Platform.OS === 'web' ? null : require('./phone_tools');

const services = createServices();
const config = {apiUrl: services.config.apiUrl ?? phoneTools.getMetroOrigin()};
const billing = createFakeBilling({
  storage: services.keyValueStorage,
  getEmail: () => store.account.email,
  notifyServer: json =>
    store.account.token &&
    store.account.api.sendRequest('POST', '/purchases', {json}),
});
const {App, store} = createApp({...services, billing, config});

// Commands for the JavaScript console, the end-to-end tests and the benchmarks.
globalThis.minuted = {
  store,
  billing,
  loadSampleNotes: () => loadSampleNotes(store),
};
phoneTools?.addDevMenuItems(globalThis.minuted);

registerRootComponent(App);
