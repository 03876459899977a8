// Every component that needs Gesture Handler or Reanimated. They form one chunk, because Expo
// moves a module that two chunks share into the scripts that load before the first keystroke.
export {default as ImageViewer} from '../images/image_viewer';
export {default as NoteList} from '../notes/note_list';
export {default as BottomSheet} from '../sheets/bottom_sheet';
