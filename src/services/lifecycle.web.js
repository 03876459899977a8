import {createEmitter} from '../utils/emitter';

const emitter = createEmitter();
document.addEventListener('visibilitychange', () =>
  emitter.emit(document.hidden ? 'background' : 'foreground'),
);
window.addEventListener('pagehide', () => emitter.emit('background'));

export const {subscribe} = emitter;
