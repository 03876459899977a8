import NotebookText from 'lucide-react-native/icons/notebook-text';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';

/** Names the note that an entry belongs to. */
export function NoteLabel({title}) {
  return (
    <View style={styles.label}>
      <Icon icon={NotebookText} color="secondaryText" size={13} />
      <AppText
        testID="result-note-title"
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flexDirection: 'row', alignItems: 'center', gap: 5},
  title: {flexShrink: 1},
});
