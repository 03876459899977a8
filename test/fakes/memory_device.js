import {memoize} from 'es-toolkit';
import {Repository} from '../../src/stores/repository/Repository';
import {createEmitter} from '../../src/utils/emitter';
import {createMemoryDriver} from './sqlite';

function createMemoryImageStore() {
  const files = new Map();
  return {
    async writeImage(imageId, bytes) {
      const localPath = `${imageId}.jpg`;
      files.set(localPath, bytes);
      return localPath;
    },
    async readImage(localPath) {
      if (!files.has(localPath)) {
        throw new Error(`No image file at localPath ${localPath}`);
      }
      return files.get(localPath);
    },
    getImageUri: async localPath => `memory:${localPath}`,
    listImages: async () => [...files.keys()],
    async removeImages(localPaths) {
      localPaths.forEach(localPath => files.delete(localPath));
    },
  };
}

/**
 * Creates the persistent state of one device, for tests that do not render. Each
 * `createServices()` call is one app instance on it: a launch or a browser tab.
 */
export function createMemoryDevice({databaseBytes} = {}) {
  const openDatabase = memoize(_databaseName =>
    createMemoryDriver(databaseBytes),
  );
  const openImageStore = memoize(_databaseName => createMemoryImageStore());
  const recoveryItems = new Map();
  const settingItems = new Map();
  const channels = [];

  function createServices() {
    const channel = createEmitter();
    channels.push(channel);
    return {
      databases: {
        openDatabase,
        deleteDatabase: async name => openDatabase.cache.delete(name),
      },
      imageFiles: {openImageStore},
      lifecycle: createEmitter(),
      locale: {
        uses24HourClock: () => true,
        getTzOffsetMin: () => 0,
        getCountry: () => 'GB',
      },
      keyValueStorage: {
        getItem: async key => settingItems.get(key) ?? null,
        setItem: async (key, value) => settingItems.set(key, value),
        removeItem: async key => settingItems.delete(key),
      },
      recoveryStorage: {
        ...createEmitter(),
        getKeys: () => [...recoveryItems.keys()],
        getItem: key => recoveryItems.get(key) ?? null,
        setItem: (key, value) => recoveryItems.set(key, value),
        removeItem: key => recoveryItems.delete(key),
      },
      changeChannel: {
        subscribe: channel.subscribe,
        postMessage: message =>
          channels
            .filter(other => other !== channel)
            .forEach(other => other.emit(message)),
      },
    };
  }

  async function openRepository(databaseName = 'minuted') {
    const services = createServices();
    const repository = new Repository(services);
    await repository.open(databaseName);
    return {repository, services, database: repository.database};
  }

  return {createServices, openRepository};
}
