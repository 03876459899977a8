import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatCount} from '../../../common/plural';
import {attachImages} from '../../stores/editor/image_edits';
import {pickImages} from '../../stores/images/import_images';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {BackButton} from '../header/back_button';
import {ScreenHeader} from '../header/screen_header';
import {useIsTwoPane} from '../theme/metrics';
import {useEditorContext} from './editor_context';

// A browser then leaves the focus in the text input, and returns it there after a dialog.
const keepInputFocus = event => event.preventDefault();

function Toolbar() {
  const {editor} = useEditorContext();
  const {store, noteId} = editor;
  const navigation = useNavigation();
  const {key} = useRoute();
  const isAboveList = useNavigationState(({routes}) => routes[1]?.key === key);
  const isBesideList = useIsTwoPane() && isAboveList;

  const attachPickedImages = () =>
    attachImages(editor, options => pickImages(store, options));

  return (
    <ScreenHeader
      left={isBesideList ? null : <BackButton />}
      right={
        <>
          <IconButton
            icon={ImagePlus}
            label="Attach image"
            onMouseDown={keepInputFocus}
            onPress={attachPickedImages}
          />
          <IconButton
            icon={Search}
            label="Search"
            onPress={() => navigation.push('Search')}
          />
          <IconButton
            icon={Share}
            label="Export"
            onMouseDown={keepInputFocus}
            onPress={() => store.exporter.openSheet({noteId})}
          />
        </>
      }
    />
  );
}

const SelectionHeader = observer(() => {
  const {selection} = useEditorContext().editor;
  return (
    <ScreenHeader
      title={formatCount(selection.entryIds.size, 'selected', 'selected')}
      left={
        <IconButton
          icon={X}
          label="Cancel selection"
          onPress={() => selection.clear()}
        />
      }
      right={
        <Button
          variant="plain"
          label="Select all"
          onPress={() => selection.selectAll()}
        />
      }
    />
  );
});

/** The toolbar, or the count and commands of the selection while entries are selected. */
export const EditorHeader = observer(() => {
  const isSelecting = useEditorContext().editor.selection.isActive;
  return (
    <>
      {!isSelecting && <Toolbar />}
      <View aria-live="polite">{isSelecting && <SelectionHeader />}</View>
    </>
  );
});
