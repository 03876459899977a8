import {createEmitter} from '../utils/emitter';

// NetInfo's web form ignores these events in browsers that have `navigator.connection`.
const emitter = createEmitter();
window.addEventListener('online', () => emitter.emit());
window.addEventListener('offline', () => emitter.emit());

export const {subscribe} = emitter;
