import {FeatureStore} from './models/FeatureStore';

/** Opens and closes the Export sheet. The sheet's own state is an `ExportSession`. */
export const Exporter = FeatureStore.named('Exporter')
  .volatile(() => ({request: null, format: 'pdf'}))
  .actions(self => ({
    start() {
      self.addCleanup(self.closeSheet);
    },
    /**
     * `request` is `{noteId, selectedEntryIds?}` for a note, or `{title, loadEntries}` for
     * results, where `loadEntries()` resolves to all matching entries, oldest first.
     */
    openSheet(request) {
      if (
        self.format === 'link' &&
        !(request.noteId && self.root.account.isPro)
      ) {
        self.format = 'pdf';
      }
      self.request ??= request;
    },
    closeSheet() {
      self.request = null;
    },
    setFormat(format) {
      self.format = format;
    },
  }));
