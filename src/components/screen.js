import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FORM_MAX_WIDTH, PAGE_MARGIN} from './theme/metrics';
import {createStylesHook} from './theme/theme';

/** The frame of a screen, below the status bar. Content pads the bottom safe area itself. */
export function Screen({header, children}) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: top}]}>
      {header}
      {children}
    </View>
  );
}

/** A screen whose content is one scrolling column of form width. */
export function FormScreen({header, children}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Screen header={header}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          {paddingBottom: bottom + 2 * PAGE_MARGIN},
        ]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(theme => ({
  screen: {flex: 1, backgroundColor: theme.background},
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: FORM_MAX_WIDTH + 2 * PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
  },
}));
