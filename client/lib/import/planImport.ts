import { getLiveRecords, visitEntryPages } from '@/lib/db';
import { mapInSlices } from '@/lib/mapInSlices';
import type { SqlConnection } from '@/services/types';
import type { Milestone } from '@shared/milestone';
import { createCaseKey, createContentKey } from './entryKeys';
import { Multiset } from './Multiset';
import { Rejection } from './rows/Rejection';
import type { AcceptedRow, Answers, Conversion } from './types';

/** A conversion without the entries and milestones that the logbook already has. */
export interface ImportPlan extends Conversion {
  existingEntryCount: number;
}

interface EntryComparison {
  /** The rows without a live entry of the same id or content. */
  unmatchedRows: AcceptedRow[];
  /** Those of them that share date, procedure and role with an unmatched live entry. */
  similarRows: Set<AcceptedRow>;
}

/** Each live entry matches at most one row, so that identical rows remain separate cases. */
async function compareEntries(
  connection: SqlConnection,
  rows: AcceptedRow[],
): Promise<EntryComparison> {
  const exportedIds = new Set(rows.map(({ entry }) => entry.id));
  const matchedIds = new Set<string | undefined>();
  const contentKeys = new Multiset();
  const caseKeys = new Multiset();
  let liveEntryCount = 0;
  await visitEntryPages(connection, {}, (items) => {
    liveEntryCount += items.length;
    for (const { entry } of items) {
      if (exportedIds.has(entry.id)) {
        matchedIds.add(entry.id);
      } else {
        contentKeys.addKey(createContentKey(entry));
        caseKeys.addKey(createCaseKey(entry));
      }
    }
  });

  const similarRows = new Set<AcceptedRow>();
  if (liveEntryCount === 0) return { unmatchedRows: rows, similarRows };
  const unmatchedRows: AcceptedRow[] = [];
  await mapInSlices(rows, (row) => {
    const { entry } = row;
    if (matchedIds.has(entry.id)) return;
    if (contentKeys.removeKey(createContentKey(entry))) caseKeys.removeKey(createCaseKey(entry));
    else unmatchedRows.push(row);
  });
  await mapInSlices(unmatchedRows, (row) => {
    if (caseKeys.removeKey(createCaseKey(row.entry))) similarRows.add(row);
  });
  return { unmatchedRows, similarRows };
}

async function listNewMilestones(
  connection: SqlConnection,
  milestones: Milestone[],
): Promise<Milestone[]> {
  const ids = milestones.map(({ id }) => id);
  const liveMilestones = await getLiveRecords(connection, 'milestones', ids);
  const liveIds = new Set(liveMilestones.map(({ id }) => id));
  return milestones.filter(({ id }) => !liveIds.has(id));
}

/**
 * Compares `conversion` with the live records. A similar row is either a case that was edited on
 * one side or a second case of that day, so the user decides.
 */
export async function planImport(
  connection: SqlConnection,
  conversion: Conversion,
  { similarEntries: answer }: Answers,
): Promise<ImportPlan> {
  const { unmatchedRows, similarRows } = await compareEntries(connection, conversion.acceptedRows);
  const [firstSimilarRow] = similarRows;
  const omittedRows = answer === 'add' ? new Set<AcceptedRow>() : similarRows;
  const similarRejections = [...omittedRows].map(({ location, entry }) => ({
    ...location,
    ...new Rejection('similar_entry', entry.procedure, { needsAnswer: !answer }),
  }));
  const example = `${firstSimilarRow?.location.rowNumber}`;
  return {
    acceptedRows: unmatchedRows.filter((row) => !omittedRows.has(row)),
    rejectedRows: conversion.rejectedRows.concat(similarRejections),
    existingEntryCount: conversion.acceptedRows.length - unmatchedRows.length,
    milestones: await listNewMilestones(connection, conversion.milestones),
    questions: conversion.questions.concat(
      firstSimilarRow ? [{ name: 'similarEntries', example }] : [],
    ),
    roleValues: conversion.roleValues,
  };
}
