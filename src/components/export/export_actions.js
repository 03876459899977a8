import {observer} from 'mobx-react';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {ProgressBar} from '../feedback/progress_bar';
import {useStore} from '../store_context';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';

const HINTS = {
  text: 'Plain text, without photos.',
  image: 'A long note becomes several images.',
  pdf: 'Ready to print, with selectable text.',
  link: 'Anyone with the link can read this copy.',
};

const usesPrintDialog = format => format === 'pdf' && Platform.OS === 'web';

function getSubmitLabel({format, linkUrl}, hasShareSheet) {
  if (linkUrl) {
    return hasShareSheet ? 'Share link' : 'Copy link';
  }
  if (format === 'link') {
    return 'Create link';
  }
  if (usesPrintDialog(format)) {
    return 'Save as PDF';
  }
  return `${hasShareSheet ? 'Share' : 'Download'} ${format === 'pdf' ? 'PDF' : format}`;
}

function getHint({format, linkUrl}) {
  if (linkUrl) {
    return 'Your link is ready. Revoke it in Settings.';
  }
  return usesPrintDialog(format)
    ? 'In the print dialog, choose Save as PDF.'
    : HINTS[format];
}

const ExportStatus = observer(({session}) => (
  <View style={styles.status}>
    {session.progress ? (
      <>
        <ProgressBar {...session.progress} style={styles.progress} />
        <Button
          variant="plain"
          label="Cancel"
          onPress={() => session.cancelExport()}
        />
      </>
    ) : (
      <View style={styles.hint}>
        {session.linkUrl && (
          <AppText
            testID="share-link-url"
            variant="caption"
            selectable
            isCentered>
            {session.linkUrl}
          </AppText>
        )}
        <AppText
          aria-live="polite"
          variant="caption"
          color="secondaryText"
          isCentered>
          {getHint(session)}
        </AppText>
      </View>
    )}
  </View>
));

/** The footer of the Export sheet. Its main button stays mounted, to keep the keyboard focus. */
export const ExportActions = observer(({session, onSubmit}) => {
  const hasShareSheet = useStore().services.share.hasShareSheet();
  const {format, isEmpty, linkUrl, progress} = session;
  const isBusy = progress !== null;
  const canCopy = format === 'text' || (linkUrl && hasShareSheet);
  // The share sheets of desktop systems cannot save a file.
  const canDownload =
    format === 'image' && hasShareSheet && Platform.OS === 'web';
  return (
    <>
      <ExportStatus session={session} />
      <View style={styles.buttons}>
        {canCopy && (
          <Button
            variant="secondary"
            label={`Copy ${format}`}
            disabled={isEmpty || isBusy}
            style={styles.button}
            onPress={() => session.copyOutput()}
          />
        )}
        {canDownload && (
          <Button
            variant="secondary"
            label="Download"
            disabled={isEmpty || isBusy}
            style={styles.button}
            onPress={() => onSubmit({prefersDownload: true})}
          />
        )}
        <Button
          testID="export-submit"
          label={getSubmitLabel(session, hasShareSheet)}
          disabled={isEmpty}
          isBusy={isBusy}
          style={styles.button}
          onPress={() =>
            linkUrl && !hasShareSheet ? session.copyOutput() : onSubmit()
          }
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  // Takes over the footer's spacing, so that a hint and a touch target have the same height.
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -8,
  },
  progress: {flex: 1, marginBottom: 12},
  hint: {
    flex: 1,
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 8,
  },
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, paddingHorizontal: 12},
});
