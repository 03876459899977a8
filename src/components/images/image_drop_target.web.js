import ImagePlus from 'lucide-react-native/icons/image-plus';
import {View} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {useImageDrop} from './use_image_drop';

/** Calls `useImageDrop(props)`, and covers its parent with a hint while files are dragged. */
export function ImageDropTarget(props) {
  const styles = useStyles();
  const isDragging = useImageDrop(props);
  return (
    isDragging && (
      <View style={styles.target}>
        <Icon icon={ImagePlus} color="accent" size={36} />
        <AppText variant="heading">Drop images to attach them</AppText>
      </View>
    )
  );
}

const useStyles = createStylesHook(theme => ({
  target: {
    position: 'absolute',
    inset: 8,
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.accent,
    backgroundColor: `${theme.background}F0`,
    pointerEvents: 'none',
  },
}));
