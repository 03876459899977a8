import Share from 'lucide-react-native/icons/share';
import {observer} from 'mobx-react';
import {IconButton} from '../controls/icon_button';
import {useStore} from '../store_context';

/** Opens the Export sheet for all entries of `resultList`, loaded or not. */
export const ExportResultsButton = observer(({resultList}) => {
  const {exporter} = useStore();
  const {source, items} = resultList.state;
  return (
    <IconButton
      icon={Share}
      label="Export"
      disabled={items.length === 0}
      onPress={() =>
        exporter.openSheet({
          title: source.title,
          loadEntries: () => resultList.readAllEntries(source),
        })
      }
    />
  );
});
