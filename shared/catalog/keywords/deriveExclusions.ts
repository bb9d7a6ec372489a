import { splitList } from '../parseProcedureTable';
import { EXCLUSION_LISTS } from './exclusionLists';

/** Returns the distinct `excludedKeywords` of `procedureIds`, followed by those of `extraList`. */
export function deriveExcludedKeywords(procedureIds: string[], extraList = ''): string[] {
  const lists = [...procedureIds.map((id) => EXCLUSION_LISTS[id] ?? ''), extraList];
  return [...new Set(lists.flatMap(splitList))];
}
