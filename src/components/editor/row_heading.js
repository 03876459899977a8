import {observer} from 'mobx-react';
import {useWindowDimensions, View} from 'react-native';
import {DateHeading} from '../entry/date_heading';
import {EDITOR_MAX_WIDTH, PAGE_MARGIN} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {useEditorContext} from './editor_context';
import {getHeadingHeight} from './row_metrics';

/** A date heading of a known height, so that the input can be placed without measuring it. */
export function RowHeading(props) {
  const styles = useStyles();
  const {openDay} = useEditorContext();
  // Renders again when the font scale changes.
  useWindowDimensions();
  return (
    <View style={[styles.heading, {height: getHeadingHeight()}]}>
      <DateHeading onPress={openDay} {...props} />
    </View>
  );
}

/** Keeps the heading of the day at the top edge in view. */
export const PinnedHeading = observer(() => {
  const styles = useStyles();
  const {pinnedDay} = useEditorContext().viewport;
  return (
    pinnedDay && (
      <View style={styles.pinned}>
        <View style={styles.column}>
          <RowHeading day={pinnedDay} testID="pinned-date-heading" />
        </View>
      </View>
    )
  );
});

const useStyles = createStylesHook(theme => ({
  heading: {
    justifyContent: 'center',
    paddingTop: 8,
    paddingHorizontal: PAGE_MARGIN,
  },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: {
    width: '100%',
    maxWidth: EDITOR_MAX_WIDTH,
    backgroundColor: theme.background,
  },
}));
