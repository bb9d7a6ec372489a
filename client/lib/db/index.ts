export * from './database';
export { TEXT_FIELDS, type TermField } from './derived/terms';
export { isFilterActive, type EntryFilter } from './entries/entryFilter';
export * from './entries/entryQueries';
export * from './entries/entryWrites';
export * from './entries/suggestions';
export * from './keyValues';
export * from './milestones/milestoneProgress';
export {
  listMilestones,
  previewExcludedEntries,
  previewRules,
} from './milestones/milestoneQueries';
export type { CountedMilestone, RulePreview } from './milestones/milestoneQueries';
export * from './milestones/milestoneWrites';
export * from './profile';
export { SELECT_BADGES, awardBadges, getAchievements, listBadges } from './progress/badges';
export * from './progress/overview';
export type { MilestoneChange, Reward } from './progress/reward';
export { getProgress } from './progress/statistics';
export { listMonthsOfYear } from './progress/timeline';
export * from './records/readRecords';
export * from './records/recordTypes';
export * from './records/storeRecords';
export type { SyncState } from './records/syncStatus';
export { NewerSchemaError } from './schema/migrations';
export { querySingleRow, runBatch } from './sql';
export * from './undoableImport';
export * from './usage';
