import {createLazyComponent} from './lazy_component';

const selectComponent = name =>
  createLazyComponent(async () => (await import('./gesture_chunk'))[name]);

export const BottomSheet = selectComponent('BottomSheet');
export const ImageViewer = selectComponent('ImageViewer');
export const NoteList = selectComponent('NoteList');
