export { deriveExcludedKeywords } from './keywords/deriveExclusions';
export { resolveProcedures } from './keywords/resolveProcedures';
export { isAbbreviation, suggestKeywords } from './keywords/suggestKeywords';
export { getProcedure, listProcedures } from './procedures';
export {
  listCommonProcedures,
  searchProcedures,
  type ProcedureSearchOptions,
} from './searchProcedures';
export { getSpecialtyName, searchSpecialties } from './specialties';
export * from './templates/createMilestoneFields';
export { MILESTONE_TEMPLATES } from './templates/milestoneTemplates';
export type { MilestoneTemplate, TemplateRow } from './templates/types';
export type { CatalogOption, KeywordSet, LocalizedText, Procedure } from './types';
