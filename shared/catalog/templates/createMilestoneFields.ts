import type { MilestoneFields } from '@shared/milestone';
import type { Locale } from '@shared/profile';
import { deriveExcludedKeywords } from '../keywords/deriveExclusions';
import { deriveKeywords } from '../keywords/deriveKeywords';
import { removeRedundantKeywords, toKeywordList, toKeywordSet } from '../keywords/keywordSets';
import { parseKeywordList } from '../parseProcedureTable';
import { getProcedure } from '../procedures';
import type { KeywordSet } from '../types';
import type { TemplateRow } from './types';

/** Returns a curriculum milestone named in `locale`. Its keywords cover every language. */
export function createTemplateMilestone(row: TemplateRow, locale: Locale): MilestoneFields {
  const { names, targetCount, roles, procedureIds = [], keywordList = '' } = row;
  const keywords = removeRedundantKeywords([
    ...toKeywordList(parseKeywordList(keywordList)),
    ...deriveKeywords(procedureIds.map(getProcedure)),
  ]);
  return {
    ...toKeywordSet(keywords),
    name: names[locale],
    type: 'curriculum',
    targetCount,
    roles: [...roles],
    excludedKeywords: deriveExcludedKeywords(procedureIds, row.exclusionList),
    matchesAnyProcedure: false,
    initialCount: 0,
    dueDate: null,
  };
}

/** Returns the name and keywords of a milestone for a catalog procedure. The user sets the rest. */
export function createProcedureMilestone(
  procedureId: string,
  locale: Locale,
): KeywordSet & Pick<MilestoneFields, 'name' | 'excludedKeywords'> {
  const procedure = getProcedure(procedureId);
  return {
    ...toKeywordSet(deriveKeywords([procedure])),
    excludedKeywords: deriveExcludedKeywords([procedureId]),
    name: procedure.names[locale],
  };
}
