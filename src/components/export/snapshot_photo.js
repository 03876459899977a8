import {Image} from 'expo-image';
import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LAYOUT, MISSING_PHOTO_LABEL} from '../../../common/snapshot';
import {AppText} from '../app_text';
import {useImageUri} from '../images/use_image_uri';
import {createStylesHook} from '../theme/theme';

/** Draws `image`, or a placeholder if its file is unavailable, then calls `onSettled(image)`. */
export function SnapshotPhoto({image, size, onSettled}) {
  const styles = useStyles();
  const uri = useImageUri(image);
  const [status, setStatus] = useState('loading');
  const isMissing = uri === null || status === 'failed';
  const isSettled = isMissing || status === 'loaded';

  useEffect(() => {
    if (isSettled) {
      onSettled?.(image);
    }
  }, [isSettled, onSettled, image]);

  return (
    <View style={[styles.frame, size]}>
      {isMissing ? (
        <AppText
          variant="caption"
          color="secondaryText"
          isCentered
          allowFontScaling={false}>
          {MISSING_PHOTO_LABEL}
        </AppText>
      ) : (
        uri && (
          <Image
            testID="export-photo"
            source={{uri}}
            alt=""
            cachePolicy="none"
            loading="eager"
            style={StyleSheet.absoluteFill}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
          />
        )
      )}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: LAYOUT.photoRadius,
    backgroundColor: theme.surface,
  },
}));
