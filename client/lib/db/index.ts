export * from './database';
export * from './keyValues';
export * from './records/readRecords';
export * from './records/recordTypes';
export * from './records/storeRecords';
export { NewerSchemaError } from './schema/migrations';
export { querySingleRow, runBatch } from './sql';
