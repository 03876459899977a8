import {
  buildSessionAssertion,
  claimSyncState,
  requeueAllRecords,
  saveSyncOwner,
} from '../database/sync_state';
import {createId} from '../utils/ids';
import {SyncApi} from './SyncApi';

/** The server has lost records that it had acknowledged. Every row has been queued again. */
export class ServerResetError extends Error {
  name = 'ServerResetError';
}

/**
 * Binds sync to one user's `client` and to the database that `repository` has open now. After
 * `signal` aborts, every request and query fails. After another session claims the database,
 * every write fails, so a tab that was suspended in mid-cycle cannot store a stale response.
 */
export class SyncSession {
  #sessionId = createId();
  #userId;
  #driver;
  #epoch = null;

  constructor({client, userId, repository, signal}) {
    const driver = repository.database;
    this.#userId = userId;
    this.#driver = driver;
    this.signal = signal;
    this.repository = repository;
    this.imageFiles = repository.imageFiles;
    this.api = new SyncApi(client, signal);
    this.database = {
      executeQuery: async (sql, params) => {
        this.#requireActive();
        return driver.executeQuery(sql, params);
      },
      executeBatch: async statements => {
        this.#requireActive();
        const results = await driver.executeBatch([
          buildSessionAssertion(this.#sessionId),
          ...statements,
        ]);
        return results.slice(1);
      },
    };
  }

  /** Every cycle starts with this call. */
  async claimDatabase() {
    this.#requireActive();
    this.#epoch = await claimSyncState(this.#driver, {
      userId: this.#userId,
      sessionId: this.#sessionId,
    });
  }

  /** Saves the first `epoch` that the server reports, and throws `ServerResetError` on another. */
  async verifyEpoch(epoch) {
    if (this.#epoch === null) {
      await saveSyncOwner(this.database, {userId: this.#userId, epoch});
      this.#epoch = epoch;
    } else if (epoch !== this.#epoch) {
      await this.#handleServerReset();
    }
  }

  /** A `serverCursor` below `savedCursor` reveals a backup restored without a new epoch. */
  async verifyCursor(savedCursor, serverCursor) {
    if (serverCursor < savedCursor) {
      await this.#handleServerReset();
    }
  }

  async #handleServerReset() {
    await requeueAllRecords(this.database);
    throw new ServerResetError('The server state predates the saved cursor');
  }

  #requireActive() {
    if (this.signal.aborted) {
      throw new Error('The sync session has ended');
    }
  }
}
