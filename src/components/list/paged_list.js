import {FlashList} from '@shopify/flash-list';
import {useRef} from 'react';
import {Platform, View} from 'react-native';
import {sortCells} from './cell_order';

const ITEM_TEST_ID = 'list-item';
const SCROLL_ANCHORING = {disabled: true};

/** Gives the Tab key and screen readers the visual order, and keeps the focus on a moved row. */
function sortItems(list) {
  const scrollElement = list?.getScrollableNode();
  if (scrollElement) {
    const {activeElement} = scrollElement.ownerDocument;
    sortCells(scrollElement, ITEM_TEST_ID);
    if (scrollElement.contains(activeElement)) {
      activeElement.focus({preventScroll: true});
    }
  }
}

/** A `FlashList` that grows at its end. `itemStyle` applies to the view around each item. */
export function PagedList({ref, renderItem, itemStyle, ...props}) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  return (
    <FlashList
      ref={listRef}
      renderItem={info => (
        <View testID={ITEM_TEST_ID} style={itemStyle}>
          {renderItem(info)}
        </View>
      )}
      onCommitLayoutEffect={
        Platform.OS === 'web' ? () => sortItems(listRef.current) : undefined
      }
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
