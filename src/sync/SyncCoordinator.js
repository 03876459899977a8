import {isEqual} from 'es-toolkit/predicate/isEqual';
import {SyncEngine} from './SyncEngine';

const MAX_TAKEOVER_COUNT = 3;

/**
 * Runs a `SyncEngine` while this tab holds the sync lock of `databaseName`, and otherwise relays
 * the activity of the tab that does. The lock follows the tab in use, because browsers throttle
 * and suspend the others. The remaining options are those of `SyncEngine`.
 */
export class SyncCoordinator {
  #engine = null;
  #pendingStops = Promise.resolve();
  #activity = null;
  #engineOptions;
  #postMessage;
  #lock;
  #subscriptions;

  constructor({services, databaseName, ...engineOptions}) {
    const {changeChannel, lifecycle, network, syncLock} = services;
    this.#engineOptions = engineOptions;
    this.#postMessage = message =>
      changeChannel.postMessage({...message, databaseName});
    this.#subscriptions = [
      network.subscribe(() => this.#engine?.reconnect()),
      changeChannel.subscribe(message => {
        if (message.databaseName === databaseName) {
          this.#handleMessage(message);
        }
      }),
      engineOptions.repository.subscribe(({source}) =>
        this.#handleRecordChange(source),
      ),
      lifecycle.subscribe(state => {
        if (state === 'foreground') {
          this.#engine?.reconnect();
          this.#lock.steal();
        }
      }),
    ];
    this.#postMessage({type: 'syncActivityRequest'});
    this.#lock = syncLock.requestLock(`minuted-sync:${databaseName}`, isHeld =>
      isHeld ? this.#startEngine() : this.#stopEngine(),
    );
  }

  /** See `SyncEngine.syncNow`. It starts again if another tab takes the lock meanwhile. */
  async syncNow() {
    for (let count = 0; count < MAX_TAKEOVER_COUNT; count++) {
      await this.#lock.steal();
      const engine = this.#engine;
      const isSynced = Boolean(await engine?.syncNow());
      if (isSynced || (engine && engine === this.#engine)) {
        return isSynced;
      }
    }
    return false;
  }

  /** Resolves once nothing uses the database any more. */
  stop() {
    this.#subscriptions.forEach(unsubscribe => unsubscribe());
    this.#lock.release();
    return this.#pendingStops;
  }

  #startEngine() {
    this.#activity = null;
    this.#engine = new SyncEngine({
      ...this.#engineOptions,
      onActivity: activity => {
        if (!isEqual(activity, this.#activity)) {
          this.#activity = activity;
          this.#engineOptions.onActivity(activity);
          this.#postMessage({type: 'syncActivity', activity});
        }
      },
    });
  }

  #stopEngine() {
    this.#pendingStops = Promise.all([this.#pendingStops, this.#engine.stop()]);
    this.#engine = null;
  }

  #handleMessage({type, activity}) {
    if (type === 'syncActivity' && !this.#engine) {
      this.#engineOptions.onActivity(activity);
    }
    if (type === 'syncActivityRequest' && this.#engine && this.#activity) {
      this.#postMessage({type: 'syncActivity', activity: this.#activity});
    }
  }

  #handleRecordChange(source) {
    if (source !== 'sync') {
      this.#engine?.requestSync();
    }
    if (source === 'autosave' || source === 'local') {
      this.#lock.steal();
    }
  }
}
