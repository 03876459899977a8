import {flow} from 'mobx-state-tree';
import {formatEntryCount} from '../../common/plural';
import {describeFailure} from '../export/backup/FileError';
import {TaskCancelledError} from '../utils/LongTask';
import {TaskStore} from './models/TaskStore';

const INITIAL_STATE = {
  /** `idle`, `reading`, `preview`, `writing`, `done` or `failed`. */
  status: 'idle',
  task: null,
  files: [],
  includeTitles: false,
  /** The result of `prepareImport`. */
  preview: null,
  /** `{outcome, entryCount, imageCount, noteCount}`; `complete`, `cancelled` or `failed`. */
  result: null,
  /** `{explanation, fileName, lineNumber}`. */
  failure: null,
};

/** One import, from the choice of files through its preview to its result. */
export const Importer = TaskStore.named('Importer')
  .volatile(() => ({...INITIAL_STATE, isPicking: false, isScreenOpen: false}))
  .actions(self => {
    async function prepareFiles(task) {
      task.startPhase('Reading', self.files.length, 0);
      self.setState({task});
      const {files, includeTitles, repository, services} = self;
      const {prepareImport} = await import('./transfer_chunk');
      const {getTzOffsetMin} = services.locale;
      return prepareImport(files, {
        repository,
        task,
        includeTitles,
        getTzOffsetMin,
      });
    }

    /** Builds the preview, unless a reset or another read replaces this one meanwhile. */
    const buildPreview = () =>
      self.runTask(async task => {
        self.task?.cancel();
        const state = await prepareFiles(task).then(
          preview => ({status: 'preview', preview}),
          error => ({
            status: 'failed',
            failure: describeFailure(
              error,
              'The file could not be read. Check that it is still there and try again.',
            ),
          }),
        );
        if (self.task === task) {
          self.setState({...state, task: null});
        }
      });

    async function writePlan(task) {
      self.setState({task, status: 'writing'});
      const result = {
        outcome: 'complete',
        entryCount: 0,
        imageCount: 0,
        noteCount: 0,
      };
      let hasOtherWriter = false;
      const unsubscribe = self.repository.subscribe(({source}) => {
        hasOtherWriter ||= source === 'tab';
      });
      try {
        const {writeImport} = await import('./transfer_chunk');
        await writeImport(self.preview.plan, {
          repository: self.repository,
          task,
          isIdle: () => self.isScreenOpen && !hasOtherWriter,
          onWrite: totals => Object.assign(result, totals),
        });
      } catch (error) {
        result.outcome =
          error instanceof TaskCancelledError ? 'cancelled' : 'failed';
      }
      unsubscribe();
      self.reset();
      if (self.isScreenOpen) {
        self.setState({status: 'done', result});
      } else {
        const prefix =
          result.outcome === 'complete' ? 'Imported' : 'Import stopped after';
        self.root.toasts.showToast(
          `${prefix} ${formatEntryCount(result.entryCount)}`,
        );
      }
    }

    return {
      /** Returns the function to call when the screen closes. Writing continues without it. */
      openScreen() {
        self.isScreenOpen = true;
        return () => {
          self.setState({isScreenOpen: false});
          if (self.status !== 'writing') {
            self.reset();
          }
        };
      },
      reset() {
        self.task?.cancel();
        self.files.forEach(file => file.release());
        self.setState(INITIAL_STATE);
      },
      chooseFiles: flow(function* () {
        self.isPicking = true;
        try {
          self.readFiles(yield self.services.documents.pickFiles());
        } catch {
          self.root.toasts.showToast(
            'The files could not be opened, try again',
          );
        }
        self.isPicking = false;
      }),
      readFiles(files) {
        if (files.length > 0 && self.status !== 'writing') {
          self.reset();
          self.setState({status: 'reading', files});
          return buildPreview();
        }
      },
      setIncludeTitles(includeTitles) {
        self.includeTitles = includeTitles;
        return buildPreview();
      },
      confirmImport() {
        if (self.status === 'preview' && !self.task) {
          return self.runTask(writePlan);
        }
      },
    };
  });
