import {StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** Fills the part of the window that the on-screen keyboard leaves visible. */
export function KeyboardAvoidingArea({children}) {
  return (
    <KeyboardProvider>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
