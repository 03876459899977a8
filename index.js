import {registerRootComponent} from 'expo';
import {createApp} from './src/screens/App';
import {createServices} from './src/services';

registerRootComponent(createApp(createServices()).App);
