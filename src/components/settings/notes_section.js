import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {useStore} from '../store_context';

export const NotesSection = observer(() => {
  const navigation = useNavigation();
  const {backup, recentlyDeleted} = useStore();
  useEffect(() => recentlyDeleted.observeItems(), [recentlyDeleted]);
  const formatProgress = task =>
    task ? `${Math.round(task.progress.fraction * 100)}%` : undefined;
  return (
    <CellGroup>
      <Cell
        hasChevron
        label="Recently deleted"
        value={recentlyDeleted.itemCount || undefined}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
      <Cell
        hasChevron
        label="Back up to a file"
        value={formatProgress(backup.task)}
        onPress={() => navigation.navigate('Backup')}
      />
      <Cell
        hasChevron
        label="Import"
        value={formatProgress(backup.importer.task)}
        onPress={() => navigation.navigate('Import')}
      />
    </CellGroup>
  );
});
