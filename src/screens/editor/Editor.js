import {observer} from 'mobx-react';
import {createRef, useEffect, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DragSelection} from '../../components/editor/DragSelection';
import {EditorContext} from '../../components/editor/editor_context';
import {EditorHeader} from '../../components/editor/editor_header';
import {EntryList} from '../../components/editor/entry_list';
import {PointerArea} from '../../components/editor/pointer_area';
import {PinnedHeading} from '../../components/editor/row_heading';
import {SelectionBar} from '../../components/editor/selection_bar';
import {TagCompletion} from '../../components/editor/tag_completion';
import {Viewport} from '../../components/editor/Viewport';
import {TimeDetailsArea} from '../../components/entry/time_details_area';
import {ErrorView, LoadingView} from '../../components/feedback/status_view';
import {Screen} from '../../components/screen';
import {useStore} from '../../components/store_context';
import {hasMousePointer} from '../../components/theme/metrics';
import {createStylesHook} from '../../components/theme/theme';
import {NoteEditor} from '../../stores/editor/NoteEditor';

const HIGHLIGHT_DURATION_MS = 2500;

function createEditorContext(store, navigation, {noteId, entryId}) {
  const editor = new NoteEditor(store, {
    noteId,
    targetEntryId: entryId,
    isTouchDevice: !hasMousePointer(),
  });
  const viewport = new Viewport(editor);
  return {
    editor,
    viewport,
    drag: new DragSelection(editor, viewport),
    inputRef: createRef(),
    suggestionsRef: createRef(),
    openTag: tag => navigation.push('TagFilter', {tag}),
    openDay: day => navigation.push('Day', {day}),
  };
}

const EditorPage = observer(({navigation, params}) => {
  const store = useStore();
  const styles = useStyles();
  const [context] = useState(() =>
    createEditorContext(store, navigation, params),
  );
  const {editor, drag} = context;
  const {highlightedEntryId, loader, selection} = editor;

  useLayoutEffect(() => {
    editor.open();
    return () => {
      drag.stop();
      editor.close();
    };
  }, [editor, drag]);

  useEffect(
    () => navigation.addListener('blur', () => store.repository.flush()),
    [navigation, store],
  );

  useEffect(() => {
    if (highlightedEntryId) {
      const timer = setTimeout(
        () => editor.clearHighlight(),
        HIGHLIGHT_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [editor, highlightedEntryId]);

  return (
    <EditorContext value={context}>
      <TimeDetailsArea isDisabled={selection.isActive}>
        <Screen header={<EditorHeader />}>
          <View style={styles.page}>
            <PointerArea>
              <EntryList />
              <PinnedHeading />
            </PointerArea>
            {loader.status === 'loading' && !params.isNew && (
              <View style={styles.loading}>
                <LoadingView />
              </View>
            )}
            {loader.status === 'failed' && (
              <View style={styles.failure}>
                <ErrorView
                  title="This note could not be read"
                  message="Nothing in it was changed."
                  onRetry={() => loader.loadFirstPage()}
                />
              </View>
            )}
          </View>
          <TagCompletion />
          {selection.isActive && <SelectionBar />}
        </Screen>
      </TimeDetailsArea>
    </EditorContext>
  );
});

/** Route parameters: `noteId`, and optionally `entryId` to open at or `isNew`. */
export function EditorScreen({navigation, route: {params}}) {
  return (
    <EditorPage
      key={`${params.noteId} ${params.entryId}`}
      navigation={navigation}
      params={params}
    />
  );
}

const useStyles = createStylesHook(theme => ({
  page: {flex: 1},
  loading: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  failure: {...StyleSheet.absoluteFill, backgroundColor: theme.background},
}));
