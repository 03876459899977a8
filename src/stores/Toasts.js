import {UNDO_TIMEOUT_MS} from '../../common/limits';
import {FeatureStore} from './models/FeatureStore';

/** Holds the one visible toast; a new toast replaces it. */
export const Toasts = FeatureStore.named('Toasts')
  .volatile(() => ({toast: null, hostIds: []}))
  .actions(self => {
    let timer;
    return {
      start() {
        self.addCleanup(self.dismissToast);
      },
      /** `action` is an optional `{label, onPress}`. */
      showToast(message, action) {
        self.toast = {message, action};
        clearTimeout(timer);
        timer = setTimeout(self.dismissToast, UNDO_TIMEOUT_MS);
      },
      showUndoToast(message, onUndo) {
        self.showToast(message, {label: 'Undo', onPress: onUndo});
      },
      dismissToast() {
        clearTimeout(timer);
        self.toast = null;
      },
      addHost(hostId) {
        self.hostIds = [...self.hostIds, hostId];
      },
      removeHost(hostId) {
        self.hostIds = self.hostIds.filter(id => id !== hostId);
      },
    };
  });
