import {addDisposer, applySnapshot, onSnapshot} from 'mobx-state-tree';

/** Loads the snapshot of a feature `store` from `key`, saves its changes and follows other tabs. */
export async function persistStore(store, key) {
  const {changeChannel, keyValueStorage} = store.services;
  let storedJson;

  function applyJson(json) {
    storedJson = json;
    if (json === null) {
      return;
    }
    try {
      applySnapshot(store, JSON.parse(json));
    } catch {
      // Invalid JSON, or a value from a newer release, must not keep the database from opening.
    }
  }

  async function saveSnapshot(snapshot) {
    const json = JSON.stringify(snapshot);
    if (json === storedJson) {
      return;
    }
    storedJson = json;
    changeChannel.postMessage({type: 'snapshot', key, json});
    try {
      await keyValueStorage.setItem(key, json);
    } catch {
      store.root.toasts.showToast('Your settings could not be saved');
    }
  }

  applyJson(await keyValueStorage.getItem(key));
  addDisposer(store, onSnapshot(store, saveSnapshot));
  addDisposer(
    store,
    changeChannel.subscribe(message => {
      if (message.type === 'snapshot' && message.key === key) {
        applyJson(message.json);
      }
    }),
  );
}
