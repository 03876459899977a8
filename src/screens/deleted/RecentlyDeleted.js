import Trash from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TOMBSTONE_RETENTION_DAYS} from '../../../common/limits';
import {formatCount} from '../../../common/plural';
import {TaskProgress} from '../../components/backup/task_progress';
import {SectionLabel} from '../../components/cells/section_label';
import {IconButton} from '../../components/controls/icon_button';
import {DeletedItemSheet} from '../../components/deleted/deleted_item_sheet';
import {DeletedRow} from '../../components/deleted/deleted_row';
import {
  ErrorView,
  LoadingView,
  StatusView,
} from '../../components/feedback/status_view';
import {ScreenHeader} from '../../components/header/screen_header';
import {PagedList} from '../../components/list/paged_list';
import {Screen} from '../../components/screen';
import {ConfirmSheet} from '../../components/sheets/confirm_sheet';
import {useStore} from '../../components/store_context';
import {FORM_MAX_WIDTH, PAGE_MARGIN} from '../../components/theme/metrics';

const getItemKey = item => item.key;

const SECTION_LABELS = {
  conflict: 'Edited in two places · kept until you decide',
  user: `Deleted · kept for ${TOMBSTONE_RETENTION_DAYS} days`,
};

export const RecentlyDeletedScreen = observer(() => {
  const {recentlyDeleted} = useStore();
  const {bottom} = useSafeAreaInsets();
  const [openItem, setOpenItem] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const {items, task} = recentlyDeleted;
  const isBusy = recentlyDeleted.busyKeys.length > 0;
  const deletionCount =
    recentlyDeleted.itemCount - recentlyDeleted.conflictCount;

  useEffect(() => recentlyDeleted.observeItems(), [recentlyDeleted]);

  const renderItem = ({item, index}) => (
    <>
      {item.deletionReason !== items[index - 1]?.deletionReason && (
        <SectionLabel>{SECTION_LABELS[item.deletionReason]}</SectionLabel>
      )}
      <DeletedRow
        item={item}
        onOpen={setOpenItem}
        onRestore={recentlyDeleted.restoreItem}
      />
    </>
  );

  function renderContent() {
    if (recentlyDeleted.hasFailed) {
      return (
        <ErrorView
          title="Recently deleted could not be read"
          onRetry={recentlyDeleted.refreshItems}
        />
      );
    }
    if (!items || (items.length === 0 && isBusy)) {
      return <LoadingView />;
    }
    if (items.length === 0) {
      return (
        <StatusView
          icon={Trash}
          title="Nothing deleted"
          message={`Notes and entries that you delete stay here for ${TOMBSTONE_RETENTION_DAYS} days, in case you want them back.`}
        />
      );
    }
    return (
      <PagedList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        onEndReached={() => recentlyDeleted.loadNextPage()}
        itemStyle={styles.column}
        contentContainerStyle={{paddingBottom: bottom + PAGE_MARGIN}}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Recently deleted"
          right={
            deletionCount > 0 && (
              <IconButton
                icon={Trash}
                label="Delete all"
                disabled={isBusy}
                onPress={() => setIsConfirming(true)}
              />
            )
          }
        />
      }>
      {task && <TaskProgress task={task} style={styles.column} />}
      {renderContent()}
      {openItem && (
        <DeletedItemSheet item={openItem} onClose={() => setOpenItem(null)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${formatCount(deletionCount, 'item')} for good?`}
          message="Their text and images will be erased. This cannot be undone."
          confirmLabel="Delete for good"
          onClose={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            recentlyDeleted.eraseAllItems();
          }}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: FORM_MAX_WIDTH + 2 * PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
  },
});
