import { mapInSlices } from '@/lib/mapInSlices';
import { createEntryDateSchema, ENTRY_DEFAULTS, entrySchema } from '@shared/entry';
import { MILESTONE_DEFAULTS, milestoneSchema, type Milestone } from '@shared/milestone';
import type { AcceptedRow, Conversion, ExportContent, ImportContext, RejectedRow } from '../types';
import { createValidationRejection, Rejection } from './Rejection';

/** Validates each record alone. Ids, sources, tags and timestamps stay as they were exported. */
export async function convertExport(
  content: ExportContent,
  { today, assertActive }: ImportContext,
): Promise<Conversion> {
  const schema = entrySchema.extend({ date: createEntryDateSchema(() => today) });
  const rowsById = new Map<string, AcceptedRow>();
  const milestonesById = new Map<string, Milestone>();
  const rejectedRows: RejectedRow[] = [];

  function convertEntry(record: unknown, index: number): void {
    const location = { rowNumber: index + 1 };
    const input = { ...ENTRY_DEFAULTS, ...(record as object) };
    const { data: entry, error } = schema.safeParse(input, { reportInput: true });
    if (!entry) {
      rejectedRows.push({ ...location, ...createValidationRejection(error) });
    } else if (rowsById.has(entry.id)) {
      rejectedRows.push({ ...location, ...new Rejection('duplicate_row', entry.procedure) });
    } else {
      rowsById.set(entry.id, { location, entry });
    }
  }

  function convertMilestone(record: unknown, index: number): void {
    const { data } = milestoneSchema.safeParse({ ...MILESTONE_DEFAULTS, ...(record as object) });
    if (data) milestonesById.set(data.id, data);
    else rejectedRows.push({ rowNumber: index + 1, ...new Rejection('invalid_milestone') });
  }

  await mapInSlices(content.entries, convertEntry, assertActive);
  await mapInSlices(content.milestones, convertMilestone, assertActive);
  return {
    acceptedRows: [...rowsById.values()],
    rejectedRows,
    milestones: [...milestonesById.values()],
    questions: [],
    roleValues: [],
  };
}
