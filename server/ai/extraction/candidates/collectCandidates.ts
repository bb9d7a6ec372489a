import type { AnnotatedDocument } from '../mentions/findMentions';
import { selectBest, selectConfident } from '../rankCandidates';
import { sliceSpan } from '../span';
import { hasType, includesType } from '../token';
import { isProcedureHead } from '../wordClasses';
import { collectDiagnoses } from './clinical/collectDiagnoses';
import { collectProcedures } from './clinical/collectProcedures';
import { collectDates } from './date/collectDates';
import { collectDurations } from './duration/collectDurations';
import { collectIntervals } from './duration/collectIntervals';
import { isProcedureRecord } from './procedureRecord';
import { findAnnotatedStaff } from './staff/assignments/annotatedStaff';
import { findLabelledStaff } from './staff/assignments/labelledStaff';
import { findStatedDuties } from './staff/assignments/statedDuties';
import { collectAssistants } from './staff/collectAssistants';
import { collectOperators } from './staff/collectOperators';
import { collectRoles } from './staff/collectRoles';
import type { FieldCandidates } from './types';

/** Returns the candidates of each field, or none when the text records no procedure. */
export function collectCandidates(document: AnnotatedDocument): FieldCandidates {
  const procedures = collectProcedures(document);
  const procedure = selectConfident(procedures);
  const assignments = [
    ...(document.kind === 'scan'
      ? [...findLabelledStaff(document), ...findAnnotatedStaff(document)]
      : []),
    ...findStatedDuties(document),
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
  const procedureDocument = { ...document, procedure };
  const intervals = collectIntervals(procedureDocument);
  const intervalStart = selectConfident(intervals)?.start;
  const startTime = document.times.find(({ start }) => start === intervalStart);
  return {
    date: collectDates(procedureDocument, startTime),
    procedure: procedures,
    diagnosis: collectDiagnoses(procedureDocument),
    operator: collectOperators(document, { assignments, role, procedure, isAnaesthetic }),
    assistants: collectAssistants(assignments),
    durationMin: collectDurations(procedureDocument, intervals),
    role: roles,
  };
}
