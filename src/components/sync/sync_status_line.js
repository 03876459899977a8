export const SyncStatusLine = () => null;
