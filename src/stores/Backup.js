import {flow, types} from 'mobx-state-tree';
import {readBackupTotals} from '../database/backup';
import {describeFailure} from '../export/backup/FileError';
import {TaskCancelledError} from '../utils/LongTask';
import {Importer} from './Importer';
import {TaskStore} from './models/TaskStore';

/** Back up to a file. Its `importer` reads backups and the text formats. */
export const Backup = TaskStore.named('Backup')
  .props({importer: types.optional(Importer, {})})
  .volatile(() => ({
    /** The result of `readBackupTotals`, with the timestamp `lastBackup` if there was one. */
    summary: null,
    hasReadFailed: false,
    isBusy: false,
    task: null,
    /** The result of `writeBackup`, with `fileName`. */
    result: null,
    failure: null,
  }))
  .actions(self => {
    let storageKey;

    /** Resolves to `{file, result}`. */
    async function createFile(task) {
      self.setState({task});
      task.startPhase('Reading your notes', 0, 0);
      const {writeBackup} = await import('./transfer_chunk');
      const fileName = `Minuted backup ${self.root.clock.today}.zip`;
      const writer = self.services.documents.createFileWriter({
        name: fileName,
        mimeType: 'application/zip',
      });
      try {
        const result = await writeBackup(
          self.repository,
          writer.appendBytes,
          task,
        );
        return {file: await writer.close(), result: {...result, fileName}};
      } catch (error) {
        writer.discard();
        throw error;
      }
    }

    return {
      start() {
        storageKey = `lastBackup.${self.root.account.databaseName}`;
        self.addCleanup(() => self.importer.stop().then(self.importer.reset));
      },
      loadSummary: flow(function* () {
        self.setState({
          summary: null,
          hasReadFailed: false,
          result: null,
          failure: null,
        });
        try {
          yield self.repository.flush();
          const totals = yield readBackupTotals(self.repository.database);
          const json = yield self.services.keyValueStorage.getItem(storageKey);
          self.summary = {...totals, lastBackup: JSON.parse(json)};
        } catch {
          self.hasReadFailed = true;
        }
      }),
      createBackup: flow(function* () {
        if (self.isBusy) {
          return;
        }
        const {keyValueStorage, share} = self.services;
        self.setState({isBusy: true, result: null, failure: null});
        try {
          const lastBackup = self.root.clock.getTimestamp();
          const {file, result} = yield self.runTask(createFile);
          self.task = null;
          if ((yield share.shareFiles([file])) !== 'cancelled') {
            self.setState({
              result,
              summary: self.summary && {...self.summary, lastBackup},
            });
            // The backup is complete even if its time cannot be stored.
            keyValueStorage
              .setItem(storageKey, JSON.stringify(lastBackup))
              .catch(() => {});
          }
        } catch (error) {
          if (!(error instanceof TaskCancelledError)) {
            self.failure = describeFailure(
              error,
              'The file could not be written. Free some storage and try again.',
            );
            // The screen may have closed meanwhile.
            self.root.toasts.showToast('Backup failed');
          }
        }
        self.setState({isBusy: false, task: null});
      }),
    };
  });
