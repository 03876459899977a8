// Every module that needs zod. Load it with `import()`. They form one chunk, because Expo moves
// a module that two chunks share into the scripts that load before the first keystroke.
export {writeBackup} from '../export/backup/write_backup';
export {prepareImport} from '../export/import/prepare_import';
export {writeImport} from '../export/import/write_import';
export {SyncCoordinator} from '../sync/SyncCoordinator';
