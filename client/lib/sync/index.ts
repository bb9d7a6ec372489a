export * from './conflicts';
export { storeSignInProfile } from './profileSync';
export { countUnsyncedRecords } from './recordSync';
export * from './rejectedRecords';
export { resetSyncHistory } from './resetSyncHistory';
export { createSyncEngine, type SyncEngine, type SyncStatus } from './SyncEngine';
