import {registerRootComponent} from 'expo';
import {createApp} from '../src/screens/App';
import {createServices} from '../src/services';
import {createFakeBilling} from './fake_billing';
import {loadSampleNotes} from './sample_notes';

const billing = createFakeBilling();
const {App, store} = createApp({...createServices(), billing});

// Commands for the JavaScript console, the end-to-end tests and the benchmarks.
globalThis.minuted = {
  store,
  billing,
  loadSampleNotes: () => loadSampleNotes(store),
};

registerRootComponent(App);
