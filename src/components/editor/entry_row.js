import {useLayoutState} from '@shopify/flash-list';
import {compareShallow, computed} from 'mobx';
import {observer} from 'mobx-react';
import {useLayoutEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {isEmpty} from '../../stores/editor/entry_values';
import {removeImage} from '../../stores/editor/image_edits';
import {EntryTime, useGutterWidth} from '../entry/entry_time';
import {EntryImages} from '../images/entry_images';
import {PAGE_MARGIN} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {useEditorContext} from './editor_context';
import {RowHeading} from './row_heading';
import {ROW_PADDING_BOTTOM, ROW_PADDING_TOP} from './row_metrics';
import {RowContainer, useRowPresses} from './row_presses';
import {RowText} from './row_text';

const MARKER_WIDTH = 3;

/** Returns everything but the text that a row shows; the row renders only when this changes. */
function getRowState(editor, row) {
  const {window, selection} = editor;
  const entry = row.metadata;
  const index = window.getIndex(row);
  return {
    createdAt: isEmpty(entry) ? null : entry.createdAt,
    images: entry.images,
    headingDay: window.hasDateHeading(index)
      ? (window.getDayAt(index) ?? editor.store.clock.today)
      : null,
    isActive: editor.editedRow === row,
    isHighlighted: editor.highlightedEntryId === row.id,
    isSelected: selection.entryIds.has(row.id),
    isSelecting: selection.isActive,
  };
}

/** Makes the list measure `row` before the next paint when its `layoutKey` changes. */
function useRemeasurement(row, layoutKey) {
  const [, setLayoutState] = useLayoutState(null);
  const previousRef = useRef(null);
  useLayoutEffect(() => {
    if (previousRef.current === row) {
      setLayoutState(null);
    }
    previousRef.current = row;
  }, [row, layoutKey, setLayoutState]);
}

const EmptyGutter = () => <View style={{width: useGutterWidth()}} />;

export const EntryRow = observer(({row}) => {
  const styles = useStyles();
  const {editor, openTag} = useEditorContext();
  const state = useMemo(
    () => computed(() => getRowState(editor, row), {equals: compareShallow}),
    [editor, row],
  ).get();
  const {createdAt, headingDay, images, isActive, isSelecting} = state;
  const {containerProps, textProps, timeProps, imageProps} = useRowPresses(
    row,
    state,
  );
  useRemeasurement(row, `${headingDay} ${images.length}`);

  return (
    <>
      {headingDay && <RowHeading day={headingDay} />}
      <RowContainer
        testID="entry-row"
        style={[
          styles.row,
          state.isHighlighted && styles.highlighted,
          state.isSelected && styles.selected,
        ]}
        {...containerProps}>
        {createdAt === null ? (
          <EmptyGutter />
        ) : (
          <EntryTime entry={row.entry} isActive={isActive} {...timeProps} />
        )}
        <View style={styles.content}>
          <RowText
            row={row}
            isActive={isActive}
            onPressTag={isSelecting ? undefined : openTag}
            {...textProps}
          />
          {images.length > 0 && (
            <EntryImages
              images={images}
              onRemove={image => removeImage(editor, image)}
              {...imageProps}
            />
          )}
        </View>
      </RowContainer>
    </>
  );
});

const useStyles = createStylesHook(theme => ({
  row: {
    flexDirection: 'row',
    paddingTop: ROW_PADDING_TOP,
    paddingBottom: ROW_PADDING_BOTTOM,
    paddingStart: PAGE_MARGIN,
    paddingEnd: PAGE_MARGIN,
  },
  content: {flex: 1},
  highlighted: {backgroundColor: theme.selection},
  selected: {
    paddingStart: PAGE_MARGIN - MARKER_WIDTH,
    borderStartWidth: MARKER_WIDTH,
    borderColor: theme.accent,
    backgroundColor: theme.selection,
  },
}));
