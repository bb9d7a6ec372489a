import type { AnnotatedDocument } from '../mentions/findMentions';
import { selectBest, selectConfident } from '../rankCandidates';
import { includesType } from '../token';
import { collectDiagnoses } from './clinical/collectDiagnoses';
import { collectProcedures } from './clinical/collectProcedures';
import { collectDates } from './date/collectDates';
import { collectDurations } from './duration/collectDurations';
import { collectIntervals } from './duration/collectIntervals';
import { isProcedureRecord } from './procedureRecord';
import { findAssignments } from './staff/assignments/findAssignments';
import { collectAssistants } from './staff/collectAssistants';
import { collectOperators } from './staff/collectOperators';
import { collectRoles } from './staff/collectRoles';
import type { FieldCandidates } from './types';

/** Returns the candidates of each field, or none when the text records no procedure. */
export function collectCandidates(document: AnnotatedDocument): FieldCandidates {
  const procedures = collectProcedures(document);
  const procedure = selectConfident(procedures);
  const assignments = findAssignments(document);
  const roles = collectRoles(document, assignments);
  const role = selectBest(roles)?.value;
  const recordsProcedure =
    document.kind === 'scan'
      ? isProcedureRecord(document, selectBest(procedures)?.score ?? 0, assignments)
      : procedure !== undefined || role !== undefined || includesType(document.tokens, 'diagnosis');
  if (!recordsProcedure) return {};

  const procedureDocument = { ...document, procedure };
  const intervals = collectIntervals(procedureDocument);
  const intervalStart = selectConfident(intervals)?.start;
  const startTime = document.times.find(({ start }) => start === intervalStart);
  return {
    date: collectDates(procedureDocument, startTime),
    procedure: procedures,
    diagnosis: collectDiagnoses(procedureDocument),
    operator: collectOperators(procedureDocument, assignments, role),
    assistants: collectAssistants(assignments),
    durationMin: collectDurations(procedureDocument, intervals),
    role: roles,
  };
}
