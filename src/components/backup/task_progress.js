import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {ProgressBar} from '../feedback/progress_bar';

/** The progress of a `LongTask`, with a button that cancels it or calls `onCancel`. */
export const TaskProgress = observer(
  ({task, onCancel = () => task.cancel(), style}) => (
    <View style={[styles.row, style]}>
      <ProgressBar {...task.progress} style={styles.bar} />
      <Button variant="plain" label="Cancel" onPress={() => onCancel()} />
    </View>
  ),
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 50},
  bar: {flex: 1},
});
