import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {addDays, formatShortDate, getDay} from '../../../common/time';
import {TimeGap} from '../day/time_gap';
import {ErrorView, LoadingView} from '../feedback/status_view';
import {PagedList} from '../list/paged_list';
import {useStore} from '../store_context';
import {PAGE_MARGIN} from '../theme/metrics';
import {COLUMN_STYLE} from './column_style';
import {NoteHeader} from './note_header';
import {ResultRow} from './result_row';
import {useRowFocus} from './use_row_focus';

// A date this recent is unambiguous without its year.
const RECENT_DAY_COUNT = 180;

const getItemKey = item => item.key;
const getItemType = item => item.type;

function formatDateLabel(day, today) {
  if (day === today) {
    return 'Today';
  }
  const isRecent = day < today && day >= addDays(today, -RECENT_DAY_COUNT);
  return formatShortDate(day, isRecent ? day : today);
}

const ItemList = observer(({resultList, hidesDates, header, onExitTop}) => {
  const {today} = useStore().clock;
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const {items, source} = resultList.state;
  const {listRef, requestedKey, onRowFocus} = useRowFocus(items, onExitTop);

  const openEntry = useCallback(
    ({noteId, id}) => {
      // A second tap can arrive during the transition.
      if (navigation.isFocused()) {
        Keyboard.dismiss();
        navigation.push('Editor', {noteId, entryId: id});
      }
    },
    [navigation],
  );

  function toggleNote(noteId) {
    source.toggleNote(noteId);
    resultList.refreshItems();
  }

  const renderItem = ({item}) => (
    <>
      {item.gapMs > 0 && <TimeGap durationMs={item.gapMs} />}
      {item.entry ? (
        <ResultRow
          item={item}
          dateLabel={!hidesDates && formatDateLabel(getDay(item.entry), today)}
          takesFocus={item.key === requestedKey}
          onFocus={onRowFocus}
          onOpen={openEntry}
        />
      ) : (
        <NoteHeader item={item} onToggle={toggleNote} />
      )}
    </>
  );

  return (
    <PagedList
      ref={listRef}
      testID="result-list"
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      itemStyle={COLUMN_STYLE}
      ListHeaderComponent={header}
      onEndReached={() => resultList.loadNextPage()}
      onEndReachedThreshold={1}
      // react-native-web treats every scroll as a drag, including those of the arrow keys.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={{paddingBottom: bottom + 2 * PAGE_MARGIN}}
    />
  );
});

/** Shows the items of `resultList`, its loading or error state, or `children` if it is empty. */
export const ResultsView = observer(({resultList, children, ...listProps}) => {
  const {source, items, hasFailed} = resultList.state;
  if (source === null) {
    return <LoadingView />;
  }
  if (hasFailed) {
    return (
      <ErrorView
        title="Your notes could not be read"
        onRetry={() => resultList.refreshItems()}
      />
    );
  }
  if (items.length === 0) {
    return children;
  }
  // The key starts other results at the top, with no row focused.
  return <ItemList key={source.key} resultList={resultList} {...listProps} />;
});
