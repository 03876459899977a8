const FORMAT_VERSION = 1;

/**
 * Keeps unsaved changes in synchronous storage, because a page that unloads, or an app that is
 * suspended, does not wait for the database. Each app instance writes one key per database.
 */
export class RecoveryLog {
  #storage;
  #keyPrefix;
  #ownKey;
  #isWritten = false;
  #isReplayRequired = true;

  constructor({storage, databaseName, instanceId}) {
    this.#storage = storage;
    this.#keyPrefix = `recovery.${FORMAT_VERSION}.${databaseName}.`;
    this.#ownKey = this.#keyPrefix + instanceId;
  }

  get isWritten() {
    return this.#isWritten;
  }

  /** Replaces the log of this instance with `changes`; null removes it. */
  writeChanges(changes) {
    this.#isWritten = changes !== null;
    try {
      if (changes === null) {
        this.#storage.removeItem(this.#ownKey);
      } else {
        this.#storage.setItem(this.#ownKey, JSON.stringify(changes));
      }
    } catch {
      // Storage is full. The changes remain pending, and the database write still proceeds.
    }
  }

  requestReplay() {
    this.#isReplayRequired = true;
  }

  /**
   * Passes the log of each other instance to `writeChanges`, then removes that log. A log that
   * cannot be parsed or written stays for the next call, and blocks nothing.
   */
  async replayLogs(writeChanges) {
    if (!this.#isReplayRequired) {
      return;
    }
    this.#isReplayRequired = false;
    for (const key of this.#listOtherKeys()) {
      await this.#replayLog(key, writeChanges).catch(() =>
        this.requestReplay(),
      );
    }
  }

  /** Removes the logs of the other instances without replaying them. */
  removeLogs() {
    this.#listOtherKeys().forEach(key => this.#storage.removeItem(key));
  }

  #listOtherKeys() {
    return this.#storage
      .getKeys()
      .filter(key => key.startsWith(this.#keyPrefix) && key !== this.#ownKey);
  }

  async #replayLog(key, writeChanges) {
    const json = this.#storage.getItem(key);
    if (json === null) {
      return;
    }
    await writeChanges(JSON.parse(json));
    // The owner of `key` may be a running tab that has replaced its log meanwhile.
    if (this.#storage.getItem(key) === json) {
      this.#storage.removeItem(key);
    }
  }
}
