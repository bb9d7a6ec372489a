import type { DraftField, DraftValues } from '@shared/draft';
import { isProcedureHead } from '../mentions/clinical/phraseWords';
import { findMentions } from '../mentions/findMentions';
import type { SourceDocument } from '../pairs/findPairs';
import { selectBest, selectConfident } from '../rankCandidates';
import { sliceSpan } from '../span';
import { hasType, includesType } from '../token';
import type { Candidate } from '../types';
import { collectDiagnoses } from './clinical/collectDiagnoses';
import { collectProcedures } from './clinical/collectProcedures';
import { collectDates } from './date/collectDates';
import { collectDurations } from './duration/collectDurations';
import { collectIntervals } from './duration/collectIntervals';
import { isProcedureRecord } from './procedureRecord';
import { findLabelledStaff } from './staff/assignments/labelledStaff';
import { findStatedDuties } from './staff/assignments/statedDuties';
import { collectAssistants } from './staff/collectAssistants';
import { collectOperators } from './staff/collectOperators';
import { collectRoles } from './staff/collectRoles';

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
      : procedure !== undefined || role !== undefined || includesType(document.tokens, 'diagnosis');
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
