import {StyleSheet, View} from 'react-native';
import {Cell} from './cell';
import {SwitchIndicator} from './switch_indicator';

/** A cell that is one switch: a press anywhere on it calls `onChange(!isOn)`. */
export function SwitchCell({label, isOn, onChange, ...props}) {
  return (
    <Cell
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      {...props}>
      <View aria-hidden style={styles.indicator}>
        <SwitchIndicator isOn={isOn} />
      </View>
    </Cell>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
