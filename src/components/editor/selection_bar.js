import {useFocusEffect} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import {useCallback, useEffect} from 'react';
import {BackHandler, Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {FORM_MAX_WIDTH} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {useEditorContext} from './editor_context';

function BarButton({icon, label, color, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The commands for the selected entries. Mount it only while there are some. */
export function SelectionBar() {
  const styles = useStyles();
  const {editor, inputRef} = useEditorContext();
  const {selection, store, noteId, isTouchDevice} = editor;
  const {bottom} = useSafeAreaInsets();

  useEffect(() => {
    // A phone's input receives hardware keys only while it has the focus.
    if (isTouchDevice && !inputRef.current.isSelectingByKey?.()) {
      inputRef.current.blur();
    }
  }, [isTouchDevice, inputRef]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const subscription = BackHandler.addEventListener(
          'hardwareBackPress',
          () => {
            selection.clear();
            return true;
          },
        );
        return () => subscription.remove();
      }
    }, [selection]),
  );

  const copyEntries = async () => {
    if (await selection.copyEntries()) {
      selection.clear();
    }
  };
  const exportEntries = () =>
    selection.runCommand(entries =>
      store.exporter.openSheet({
        noteId,
        selectedEntryIds: entries.map(({id}) => id),
      }),
    );

  return (
    <View style={[styles.bar, {paddingBottom: bottom}]}>
      <View style={styles.buttons}>
        <BarButton icon={Copy} label="Copy" onPress={copyEntries} />
        <BarButton icon={Share} label="Export" onPress={exportEntries} />
        <BarButton
          icon={Trash}
          label="Delete"
          color="danger"
          onPress={() => selection.deleteEntries()}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  bar: {alignItems: 'center', backgroundColor: theme.surface},
  buttons: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    padding: 4,
  },
  button: {flex: 1, alignItems: 'center', gap: 4, paddingVertical: 8},
}));
