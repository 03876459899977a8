import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

/** A rounded panel that draws a separator between its direct `children`. */
export function CellGroup({children, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <View style={styles.separator} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  group: {borderRadius: RADIUS, backgroundColor: theme.surface},
  separator: {height: 1, marginHorizontal: 14, backgroundColor: theme.border},
}));
