import {observer} from 'mobx-react';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {ProgressBar} from '../feedback/progress_bar';
import {useStore} from '../store_context';

const HINTS = {
  text: 'Plain text, without photos.',
  image: 'A long note becomes several images.',
  pdf: 'Ready to print, with selectable text.',
  link: 'Anyone with the link can read this copy.',
};

const usesPrintDialog = format => format === 'pdf' && Platform.OS === 'web';

function getSubmitLabel({format, linkUrl}, hasShareSheet) {
  if (format === 'link') {
    return linkUrl ? 'Share link' : 'Create link';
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

/** The footer of the Export sheet: its buttons, or the progress of the running export. */
export const ExportActions = observer(({session, onSubmit}) => {
  const hasShareSheet = useStore().services.share.hasShareSheet();
  const {format, isEmpty, linkUrl, progress} = session;
  // The share sheets of desktop systems cannot save a file.
  const canDownload =
    format === 'image' && hasShareSheet && Platform.OS === 'web';
  const canSubmit = !linkUrl || hasShareSheet;
  return (
    <>
      {linkUrl && (
        <AppText testID="share-link-url" variant="detail" selectable isCentered>
          {linkUrl}
        </AppText>
      )}
      <AppText
        aria-live="polite"
        variant="caption"
        color="secondaryText"
        isCentered>
        {getHint(session)}
      </AppText>
      {progress ? (
        <View style={styles.row}>
          <ProgressBar {...progress} style={styles.main} />
          <Button
            variant="secondary"
            label="Cancel"
            onPress={() => session.cancelExport()}
          />
        </View>
      ) : (
        <View style={styles.row}>
          {(format === 'text' || linkUrl) && (
            <Button
              variant={canSubmit ? 'secondary' : 'primary'}
              label={`Copy ${format}`}
              disabled={isEmpty}
              style={styles.button}
              onPress={() => session.copyOutput()}
            />
          )}
          {canDownload && (
            <Button
              variant="secondary"
              label="Download"
              disabled={isEmpty}
              style={styles.button}
              onPress={() => onSubmit({prefersDownload: true})}
            />
          )}
          {canSubmit && (
            <Button
              testID="export-submit"
              label={getSubmitLabel(session, hasShareSheet)}
              disabled={isEmpty}
              style={styles.button}
              onPress={() => onSubmit()}
            />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  main: {flex: 1, marginRight: 8},
  button: {flexGrow: 1, paddingHorizontal: 12},
});
