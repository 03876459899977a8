import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {useStore} from '../store_context';
import {createStylesHook} from '../theme/theme';

const FORMATS = [
  {format: 'text', label: 'Text', icon: TextAlignStart},
  {format: 'image', label: 'Image', icon: ImageIcon},
  {format: 'pdf', label: 'PDF', icon: FileText},
  {format: 'link', label: 'Link', icon: Link},
];

export const FormatPicker = observer(({session}) => {
  const {account, exporter} = useStore();
  const navigation = useNavigation();
  const styles = useStyles();

  function openUpgrade() {
    exporter.closeSheet();
    navigation.navigate('Upgrade');
  }

  function renderTile({format, label, icon}) {
    const isLocked = format === 'link' && !account.isPro;
    const isSelected = format === session.format;
    const color = isSelected ? 'chipText' : 'text';
    return (
      <Touchable
        key={format}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        accessibilityHint={isLocked ? 'Needs Minuted Pro' : undefined}
        style={[styles.tile, isSelected && styles.selectedTile]}
        onPress={isLocked ? openUpgrade : () => session.setFormat(format)}>
        <Icon icon={isLocked ? Lock : icon} color={color} size={20} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Format" style={styles.row}>
      {FORMATS.filter(
        ({format}) => format !== 'link' || session.request.noteId,
      ).map(renderTile)}
    </View>
  );
});

const useStyles = createStylesHook(theme => ({
  row: {flexDirection: 'row', gap: 8},
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 10,
    paddingBottom: 7,
    borderWidth: 2,
    borderColor: theme.surface,
    backgroundColor: theme.surface,
  },
  selectedTile: {
    borderColor: theme.accent,
    backgroundColor: theme.chipBackground,
  },
}));
