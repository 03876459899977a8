import {observer} from 'mobx-react';
import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {RADIUS} from '../theme/metrics';
import {createStylesHook, useTheme} from '../theme/theme';
import {SnapshotView} from './snapshot_view';

const PREVIEW_HEIGHT = 170;
const PAGE_SCALE = 0.62;
const PAGE_WIDTH_FRACTION = 0.8;
// More than the preview can show.
const MAX_TEXT_LENGTH = 800;

const PagePreview = observer(({session}) => {
  const styles = useStyles();
  const [width, setWidth] = useState(300);
  const snapshot = session.buildSnapshot({isPreview: true});
  return (
    <View
      style={[styles.page, session.format !== 'pdf' && styles.roundedPage]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <SnapshotView
        header={snapshot.header}
        entries={snapshot.entries.map(entry => ({
          ...entry,
          text: entry.text.slice(0, MAX_TEXT_LENGTH),
        }))}
        width={width / PAGE_SCALE}
        padding={20}
        scale={PAGE_SCALE}
      />
    </View>
  );
});

const PreviewStatus = observer(({session}) => {
  const theme = useTheme();
  if (session.hasLoadFailed) {
    return (
      <>
        <AppText variant="detail" color="secondaryText" isCentered>
          The entries could not be read
        </AppText>
        <Button
          variant="plain"
          label="Try again"
          onPress={() => session.loadSource()}
        />
      </>
    );
  }
  return session.isEmpty ? (
    <AppText variant="detail" color="secondaryText" isCentered>
      {session.range === 'days'
        ? 'Choose at least one day under Range'
        : 'Nothing to export yet. Write a line first'}
    </AppText>
  ) : (
    <ActivityIndicator aria-label="Loading" color={theme.accent} />
  );
});

/** Shows how the output begins with the current options. */
export const ExportPreview = observer(({session}) => {
  const styles = useStyles();
  if (session.entries.length === 0) {
    return (
      <View style={[styles.frame, styles.status]}>
        <PreviewStatus session={session} />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label="Preview"
      testID="export-preview"
      style={styles.frame}>
      {session.format === 'text' ? (
        <AppText variant="caption" style={styles.text}>
          {session.buildText({isPreview: true}).slice(0, MAX_TEXT_LENGTH)}
        </AppText>
      ) : (
        <PagePreview session={session} />
      )}
    </View>
  );
});

const useStyles = createStylesHook(theme => ({
  frame: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  status: {alignItems: 'center', justifyContent: 'center', padding: 16},
  text: {position: 'absolute', width: '100%', padding: 14, lineHeight: 20},
  page: {
    alignSelf: 'center',
    width: `${PAGE_WIDTH_FRACTION * 100}%`,
    height: PREVIEW_HEIGHT,
    marginTop: 14,
    backgroundColor: theme.background,
    boxShadow: `0 0 0 1px ${theme.border}, 0 2px 8px rgba(0, 0, 0, 0.12)`,
  },
  roundedPage: {borderRadius: 10},
}));
