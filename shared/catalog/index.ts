export { isAbbreviation, suggestKeywords } from './keywords/suggestKeywords';
export { getProcedure, listProcedures } from './procedures';
export { listCommonProcedures, searchProcedures } from './searchProcedures';
export { getSpecialtyName, searchSpecialties } from './specialties';
export * from './templates/createMilestoneFields';
export type { CatalogOption, KeywordSet, LocalizedText, Procedure } from './types';
