import {CommonActions, useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createId} from '../../utils/ids';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {ConflictNotice} from '../deleted/conflict_notice';
import {ErrorView, StatusView} from '../feedback/status_view';
import {ScreenHeader} from '../header/screen_header';
import {NoteList} from '../lazy/gesture_components';
import {Screen} from '../screen';
import {useStore} from '../store_context';
import {SyncStatusLine} from '../sync/sync_status_line';
import {PAGE_MARGIN} from '../theme/metrics';

const BUTTON_MARGIN = 24;
const LIST_BOTTOM_PADDING = 96;

/** Returns a function that replaces every screen above the notes list with `routes`. */
function useReplaceScreens() {
  const navigation = useNavigation();
  return useCallback(
    (...routes) =>
      navigation.dispatch(state =>
        CommonActions.reset({
          // An unchanged state key makes the browser add a history entry.
          ...state,
          index: routes.length,
          routes: [
            state.routes[0],
            ...routes.map(route => ({key: createId(), ...route})),
          ],
        }),
      ),
    [navigation],
  );
}

/** The notes list with its header and New note button: the home screen, or the sidebar. */
export const NotesPane = observer(({selectedNoteId}) => {
  const {noteList} = useStore();
  const {bottom} = useSafeAreaInsets();
  const replaceScreens = useReplaceScreens();

  const openNote = useCallback(
    noteId => replaceScreens({name: 'Editor', params: {noteId}}),
    [replaceScreens],
  );
  const deleteNote = useCallback(
    noteId => {
      if (noteId === selectedNoteId) {
        replaceScreens();
      }
      noteList.deleteNote(noteId);
    },
    [noteList, replaceScreens, selectedNoteId],
  );

  function renderContent() {
    if (noteList.hasFailed) {
      return (
        <ErrorView
          title="Your notes could not be read"
          onRetry={noteList.reloadNotes}
        />
      );
    }
    if (noteList.notes.length === 0) {
      return <StatusView title="Start typing — every line gets a time" />;
    }
    return (
      <NoteList
        selectedNoteId={selectedNoteId}
        paddingBottom={bottom + LIST_BOTTOM_PADDING}
        onOpen={openNote}
        onDelete={deleteNote}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Notes"
          left={
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => replaceScreens({name: 'Settings'})}
            />
          }
          right={
            <IconButton
              icon={Search}
              label="Search"
              onPress={() => replaceScreens({name: 'Search'})}
            />
          }
        />
      }>
      <SyncStatusLine />
      <ConflictNotice />
      <Button
        label="New note"
        icon={SquarePen}
        radius={100}
        style={[styles.newNoteButton, {bottom: bottom + BUTTON_MARGIN}]}
        onPress={() =>
          replaceScreens({
            name: 'Editor',
            params: {noteId: createId(), isNew: true},
          })
        }
      />
      {renderContent()}
    </Screen>
  );
});

const styles = StyleSheet.create({
  newNoteButton: {
    position: 'absolute',
    right: PAGE_MARGIN,
    zIndex: 1,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
});
