import {debounce} from 'es-toolkit/function/debounce';
import {
  buildAutosaveStatements,
  buildLocalWriteStatements,
  CONTENT_COLUMNS,
  RECORD_TABLES,
} from '../../database/local_writes';
import {migrateDatabase} from '../../database/migrate';
import {createEmitter} from '../../utils/emitter';
import {createId} from '../../utils/ids';
import {Autosave} from './Autosave';
import {RecoveryLog} from './RecoveryLog';

const INSTANCE_ID_LENGTH = 12;
// A running tab rewrites or removes its recovery log sooner, and keeps the database meanwhile.
const REPLAY_DELAY_MS = 1000;

function createChangeEvent(
  source,
  {notes, entries, images},
  hasConflictCopies,
) {
  const noteIds = [
    ...notes.map(({id}) => id),
    ...entries.map(({noteId}) => noteId),
  ];
  const entryIds = [
    ...entries.map(({id}) => id),
    ...images.map(({entryId}) => entryId),
  ];
  return {
    source,
    // An image record names neither its note nor its previous entry.
    noteIds: images.length > 0 ? null : [...new Set(noteIds)],
    entryIds: [...new Set(entryIds)],
    hasDeletions:
      source !== 'autosave' ||
      hasConflictCopies ||
      [notes, entries, images].some(records =>
        records.some(({deletedAt}) => deletedAt),
      ),
  };
}

/** Owns the open database: every local write and every change notification passes through it. */
export class Repository {
  /** Driver of the open database, for the query functions in `database/`. */
  database = null;
  /** Image file store of the open database. */
  imageFiles = null;

  #services;
  #instanceId = createId().slice(-INSTANCE_ID_LENGTH);
  #versionCounter = 0;
  #changeEmitter = createEmitter();
  #subscriptions = [];
  #recoveryLog = null;
  #databaseName = null;
  #autosave = new Autosave({
    writeChanges: (changes, acknowledgeWrite) =>
      this.#writePendingChanges(changes, acknowledgeWrite),
    onOverdue: () => this.#writeRecoveryLog(),
  });
  // A write of this tab ends the delay, so that it is stored after the logged changes.
  #scheduleReplay = debounce(() => {
    this.#recoveryLog.requestReplay();
    this.flush();
  }, REPLAY_DELAY_MS);

  constructor(services) {
    this.#services = services;
  }

  /** Observable: true while autosave is retrying a failed write. */
  get hasSaveFailed() {
    return this.#autosave.hasFailed;
  }

  /** Opens and migrates `databaseName`, then replays what earlier instances left unsaved. */
  async open(databaseName) {
    const {changeChannel, databases, imageFiles, lifecycle, recoveryStorage} =
      this.#services;
    const database = await databases.openDatabase(databaseName);
    try {
      await migrateDatabase(database);
    } catch (error) {
      await database.close();
      throw error;
    }
    this.database = database;
    this.imageFiles = imageFiles.openImageStore(databaseName);
    this.#databaseName = databaseName;
    this.#recoveryLog = new RecoveryLog({
      storage: recoveryStorage,
      databaseName,
      instanceId: this.#instanceId,
    });
    this.#subscriptions = [
      this.#scheduleReplay.cancel,
      lifecycle.subscribe(state =>
        state === 'background'
          ? this.flushBeforeExit()
          : this.#scheduleReplay.flush(),
      ),
      recoveryStorage.subscribe(this.#scheduleReplay),
      changeChannel.subscribe(message => {
        if (
          message.type === 'records' &&
          message.databaseName === databaseName
        ) {
          this.#changeEmitter.emit({...message.event, source: 'tab'});
        }
      }),
    ];
    await this.flush();
  }

  /** Saves pending changes and closes the database. If they cannot be saved, it stays open. */
  async close() {
    do {
      await this.#requireFlush();
    } while (this.#autosave.pendingCount > 0);
    this.#subscriptions.forEach(unsubscribe => unsubscribe());
    const {database} = this;
    this.database = null;
    await database.close();
  }

  /**
   * Queues `{notes, entries, images}` for autosave. A record holds `id`, all of its content
   * columns and, if it was read from the database, the `versionId` that it had then.
   */
  queueChanges(changes) {
    this.#scheduleReplay.flush();
    this.#autosave.queueChanges(this.#assignVersions(changes));
  }

  /**
   * Writes `changes` now, in one transaction, after the pending ones. If that fails, it rejects
   * and does not retry. `preserveUpdatedAt` keeps each record's own `updatedAt`.
   */
  async saveChanges(changes, {preserveUpdatedAt = false} = {}) {
    await this.#requireFlush();
    await this.#writeChanges(
      this.#assignVersions(changes, preserveUpdatedAt),
      'local',
    );
  }

  /** Writes the queued changes now. Resolves to false if that failed; never rejects. */
  flush() {
    return this.#autosave.flush();
  }

  /** Like `flush`, but the changes also survive an exit before the write completes. */
  flushBeforeExit() {
    this.#writeRecoveryLog();
    return this.flush();
  }

  isPending(recordId) {
    return this.#autosave.isPending(recordId);
  }

  /** Returns the unsaved `{notes, entries, images}`, which a read of the database lacks. */
  getPendingChanges() {
    return this.#autosave.getPendingChanges();
  }

  /**
   * Calls `listener({source, noteIds, entryIds, hasDeletions})` after each commit. `source` is
   * `autosave`, `local` (`saveChanges`), `recovery`, `tab` or `sync`. A null id list means any id.
   * `hasDeletions` is false only for an autosave that stored no tombstone and no conflict copy.
   */
  subscribe(listener) {
    return this.#changeEmitter.subscribe(listener);
  }

  /** Announces a committed change to the listeners in this tab and in the others. */
  publishChange({
    source,
    noteIds = null,
    entryIds = null,
    hasDeletions = true,
  }) {
    const event = {source, noteIds, entryIds, hasDeletions};
    this.#services.changeChannel.postMessage({
      type: 'records',
      databaseName: this.#databaseName,
      event,
    });
    this.#changeEmitter.emit(event);
  }

  async #requireFlush() {
    this.#scheduleReplay.flush();
    if (!(await this.flush())) {
      throw new Error('Pending autosave changes could not be written');
    }
  }

  #assignVersions(changes, preserveUpdatedAt = false) {
    const versionId = `${this.#instanceId}:${++this.#versionCounter}`;
    const now = Date.now();
    const versionedChanges = {};
    for (const table of RECORD_TABLES) {
      versionedChanges[table] = (changes[table] ?? []).map(source => {
        const record = {
          id: source.id,
          versionId,
          readVersionId: source.versionId,
          updatedAt: preserveUpdatedAt ? source.updatedAt : now,
        };
        for (const column of CONTENT_COLUMNS[table]) {
          record[column] = source[column] ?? undefined;
        }
        record.localPath = source.localPath;
        return record;
      });
    }
    return versionedChanges;
  }

  async #writeChanges(changes, source, onCommit) {
    const statements =
      source === 'local'
        ? buildLocalWriteStatements(changes)
        : buildAutosaveStatements(changes);
    if (statements.length > 0) {
      const results = await this.database.executeBatch(statements);
      onCommit?.();
      this.publishChange(
        createChangeEvent(source, changes, results.flat().length > 0),
      );
    }
  }

  async #writePendingChanges(changes, acknowledgeWrite) {
    await this.#recoveryLog?.replayLogs(logged =>
      this.#writeChanges(logged, 'recovery'),
    );
    await this.#writeChanges(changes, 'autosave', acknowledgeWrite);
    if (this.#recoveryLog?.isWritten) {
      this.#writeRecoveryLog();
    }
  }

  #writeRecoveryLog() {
    this.#recoveryLog?.writeChanges(
      this.#autosave.pendingCount > 0 ? this.getPendingChanges() : null,
    );
  }
}
