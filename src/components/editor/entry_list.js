import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react';
import {useCallback, useRef} from 'react';
import {Platform, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isDraft} from '../../stores/editor/entry_values';
import {EDITOR_MAX_WIDTH} from '../theme/metrics';
import {sortCells} from '../list/cell_order';
import {useEditorContext} from './editor_context';
import {EntryRow} from './entry_row';
import {InputOverlay} from './input_overlay';
import {PageFooter} from './pointer_area';
import {FOOTER_HEIGHT} from './row_metrics';
import {useScrollProps} from './scroll_props';

const IS_WEB = Platform.OS === 'web';
const NO_ROWS = [];
const POSITION_OPTIONS = {disabled: IS_WEB};
// An entry that the note opens at has this much of the page above it.
const TARGET_SCROLL_PARAMS = {viewOffset: -160};

const getRowKey = row => row.id;
const renderRow = ({item}) => <EntryRow row={item} />;

const PageScrollView = observer(({children, onScroll, ref, ...props}) => {
  const {viewport} = useEditorContext();
  const {bottom} = useSafeAreaInsets();
  const scrollProps = useScrollProps(ref);
  viewport.reportScroll = y => {
    viewport.handleScroll(y);
    viewport.anchor.trackRow();
    onScroll({nativeEvent: {contentOffset: {x: 0, y}}});
  };
  return (
    <ScrollView
      {...props}
      {...scrollProps}
      contentContainerStyle={styles.content}>
      {children}
      <InputOverlay />
      <PageFooter
        style={[styles.footer, {minHeight: FOOTER_HEIGHT + bottom}]}
      />
    </ScrollView>
  );
});

const renderScrollView = props => <PageScrollView {...props} />;

/** The rows of the note, with the text input appended to their scroll view. */
export const EntryList = observer(() => {
  const {editor, viewport} = useEditorContext();
  const {window, loader} = editor;
  const hasCommittedRef = useRef(false);
  // The list scrolls to its initial index only when it first has rows.
  const hasRows =
    loader.status === 'ready' || !isDraft(window.rows[0].metadata);
  const targetRow = !editor.hasCaret && window.getRow(editor.targetEntryId);

  const setList = useCallback(
    list => {
      viewport.list = list;
    },
    [viewport],
  );

  const handleCommit = () => {
    const {list} = viewport;
    if (!viewport.hasLayout) {
      return;
    }
    if (!hasCommittedRef.current) {
      hasCommittedRef.current = true;
      // The list assumes that its initial row is at the top edge until a scroll event arrives.
      // That is a frame late, or never in a note that fits the screen.
      const {initialScrollIndex, initialScrollIndexParams} = list.props;
      const y = viewport.clampOffset(
        list.getLayout(initialScrollIndex).y +
          (initialScrollIndexParams?.viewOffset ?? 0),
      );
      viewport.reportScroll(y);
    }
    if (IS_WEB) {
      sortCells(list.getScrollableNode());
      viewport.anchor.restorePosition(list.getScrollableNode());
    }
    viewport.handleCommit();
  };

  return (
    <FlashList
      ref={setList}
      testID="entry-list"
      data={hasRows ? window.rows : NO_ROWS}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      renderScrollComponent={renderScrollView}
      initialScrollIndex={
        targetRow ? window.getIndex(targetRow) : window.rows.length - 1
      }
      initialScrollIndexParams={targetRow ? TARGET_SCROLL_PARAMS : undefined}
      // A pooled cell would stay in the DOM, out of sequence for a screen reader.
      maxItemsInRecyclePool={IS_WEB ? 0 : undefined}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="always"
      onCommitLayoutEffect={handleCommit}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: EDITOR_MAX_WIDTH,
    // The viewport corrects the scroll offset itself.
    ...(IS_WEB && {overflowAnchor: 'none', cursor: 'text'}),
  },
  footer: {flexGrow: 1},
});
