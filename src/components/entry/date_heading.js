import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatDateHeading} from '../../../common/time';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

/** The heading above the entries of `day`. `label` replaces its text; `onPress` receives `day`. */
export const DateHeading = observer(
  ({day, label, onPress, style, ...props}) => {
    const store = useStore();
    const styles = useStyles();
    const Container = onPress ? Touchable : View;
    const roleProps = onPress
      ? {
          accessibilityHint: 'Shows this day in all notes',
          radius: 8,
          onPress: () => onPress(day),
        }
      : {role: 'heading', 'aria-level': 2, accessible: true};
    return (
      <Container
        testID="date-heading"
        style={[styles.heading, style]}
        {...roleProps}
        {...props}>
        <AppText variant="label" color="secondaryText" style={styles.label}>
          {label ?? formatDateHeading(day, store.clock.today)}
        </AppText>
        <View style={styles.rule} />
      </Container>
    );
  },
);

const useStyles = createStylesHook(theme => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
    // The hover and focus shapes extend into the page margin.
    marginHorizontal: -8,
    paddingHorizontal: 8,
  },
  label: {flexShrink: 1},
  rule: {flex: 1, height: 1, backgroundColor: theme.border},
}));
