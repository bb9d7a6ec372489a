import { type DraftField, type DraftValues } from '@shared/draft';
import { findMentions } from '../mentions/findMentions';
import { isProcedureHead } from '../mentions/phraseBounds';
import type { SourceDocument } from '../pairs/findPairs';
import { selectBest, selectConfident } from '../rankCandidates';
import { hasType, sliceSpan } from '../token';
import type { Candidate } from '../types';
import { collectDates } from './date';
import { collectDiagnoses } from './diagnosis';
import { collectDurations } from './duration';
import { findLabelledStaff } from './labelledStaff';
import { collectProcedures } from './procedure';
import { isProcedureRecord } from './procedureRecord';
import { collectRoles } from './role';
import { collectAssistants, collectOperators } from './staff';
import { findStatedDuties } from './statedDuties';
import { collectIntervals } from './timeIntervals';
import { containsTerm } from './context';

export type FieldCandidates = { [Field in DraftField]?: Candidate<DraftValues[Field]>[] };

/** Returns the candidates of each field, or none when the text records no procedure. */
export function collectCandidates(document: SourceDocument): FieldCandidates {
  const mentions = findMentions(document);
  const procedures = collectProcedures(document, mentions);
  const procedure = selectConfident(procedures);
  const assignments = [
    ...(document.kind === 'scan' ? findLabelledStaff(document, mentions.people) : []),
    ...findStatedDuties(document, mentions),
  ];
  const roles = collectRoles(document, assignments);
  const role = selectBest(roles)?.value;
  const recordsProcedure =
    document.kind === 'scan'
      ? isProcedureRecord(document, selectBest(procedures)?.score ?? 0, assignments)
      : procedure !== undefined || role !== undefined || containsTerm(document, 'diagnosis');
  if (!recordsProcedure) return {};

  const head =
    procedure &&
    sliceSpan(document.tokens, procedure).find(
      (token) => isProcedureHead(token) && !hasType(token, 'procedure'),
    );
  const isAnaesthetic = hasType(head, 'anaestheticProcedure');
  const timingScope = { document, mentions, procedure };
  const intervals = collectIntervals(timingScope);
  const intervalStart = selectConfident(intervals)?.start;
  const startTime = mentions.times.find(({ start }) => start === intervalStart);
  return {
    date: collectDates(timingScope, startTime),
    procedure: procedures,
    diagnosis: collectDiagnoses(document, mentions, procedure),
    operator: collectOperators(document, mentions, { assignments, role, procedure, isAnaesthetic }),
    assistants: collectAssistants(assignments),
    durationMin: collectDurations(timingScope, intervals),
    role: roles,
  };
}
