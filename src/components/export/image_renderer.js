import {withTimeout} from 'es-toolkit/promise/withTimeout';
import {useImperativeHandle, useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {getFontFamilies} from '../../../common/snapshot';
import {
  IMAGE_PADDING,
  IMAGE_SCALE,
  IMAGE_WIDTH,
} from '../../export/image_output';
import {useStore} from '../store_context';
import {createStylesHook, useTheme} from '../theme/theme';
import {SnapshotView} from './snapshot_view';

const PHOTO_TIMEOUT_MS = 30_000;

/** Draws pages off screen. `ref` receives the `renderer` of `generateImageFiles`. */
export function ImageRenderer({ref}) {
  const {imageCapture} = useStore().services;
  const theme = useTheme();
  const styles = useStyles();
  const frameRef = useRef(null);
  const pageRef = useRef(null);
  const [job, setJob] = useState(null);
  const scale = imageCapture.getViewScale(IMAGE_SCALE);

  useLayoutEffect(() => job?.onCommit(), [job]);

  useImperativeHandle(ref, () => {
    const renderPage = (page, height = 0) =>
      new Promise(onCommit => setJob({page, height, onCommit}));

    return {
      async measurePage(page) {
        await renderPage(page);
        await imageCapture.waitForLayout();
        return Array.from(pageRef.current.children)
          .slice(-page.entries.length)
          .map(row => row.offsetTop + row.offsetHeight);
      },

      async capturePage(page, height) {
        const callbacks = new Map();
        const photoPromises = page.entries
          .flatMap(entry => entry.images)
          .map(({id}) => new Promise(resolve => callbacks.set(id, resolve)));
        const onPhotoSettled = ({id}) => callbacks.get(id)();
        await renderPage({...page, onPhotoSettled}, height);
        await withTimeout(() => Promise.all(photoPromises), PHOTO_TIMEOUT_MS);
        await imageCapture.waitForLayout();
        return imageCapture.captureView(frameRef.current, {
          scale: IMAGE_SCALE,
          fontFamilies: getFontFamilies(theme),
        });
      },
    };
  }, [imageCapture, theme]);

  return (
    job && (
      <View aria-hidden style={styles.offscreen}>
        <View
          ref={frameRef}
          testID="export-image-page"
          collapsable={false}
          style={[
            styles.frame,
            {width: IMAGE_WIDTH * scale, height: job.height * scale},
          ]}>
          <SnapshotView
            ref={pageRef}
            {...job.page}
            width={IMAGE_WIDTH}
            padding={IMAGE_PADDING}
            scale={scale}
          />
        </View>
      </View>
    )
  );
}

const useStyles = createStylesHook(theme => ({
  offscreen: {
    position: 'absolute',
    top: 0,
    left: -4 * IMAGE_WIDTH,
    pointerEvents: 'none',
  },
  frame: {overflow: 'hidden', backgroundColor: theme.background},
}));
