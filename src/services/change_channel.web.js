import {createEmitter} from '../utils/emitter';

const channel = new BroadcastChannel('minuted-changes');
const emitter = createEmitter();
channel.onmessage = ({data}) => emitter.emit(data);

/** Sends `message`, an object with a `type`, to the other tabs. */
export const postMessage = message => channel.postMessage(message);
export const {subscribe} = emitter;
