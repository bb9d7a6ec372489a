import { mapInSlices } from '@/lib/mapInSlices';
import { createEntryDateSchema, entryFieldsSchema, type EntryFields } from '@shared/entry';
import { getCell, hasRequiredColumns } from '../columns/mapping';
import { createContentKey } from '../entryKeys';
import { ImportFileError } from '../ImportFileError';
import { MAX_ROW_COUNT } from '../limits';
import { Multiset } from '../Multiset';
import type {
  AcceptedRow,
  Conversion,
  ImportContext,
  ImportSettings,
  Question,
  RejectedRow,
  RoleValue,
  Table,
} from '../types';
import { createCaseCountReader } from './caseCounts';
import { createDateParser, createDateReader } from './dates';
import { createDurationReader } from './durations';
import type { DataRow, ReaderInput } from './fieldReader';
import { createValidationRejection, Rejection } from './Rejection';
import { createRoleReader } from './roles';
import { selectDataRows } from './selectDataRows';
import { readTextFields } from './texts';

interface RowReader {
  /** Returns one entry for each case of the row. */
  readEntries: (row: DataRow) => EntryFields[] | Rejection;
  questions: Question[];
  listRoleValues: () => RoleValue[];
}

function createRowReader(input: ReaderInput, { today, displayName }: ImportContext): RowReader {
  const { mapping } = input;
  const schema = entryFieldsSchema.extend({ date: createEntryDateSchema(() => today) });
  const dateReader = createDateReader(input);
  const durationReader = createDurationReader(input);
  const caseCountReader = createCaseCountReader(input);
  const roleReader = createRoleReader(input, displayName);

  function readEntries(row: DataRow): EntryFields[] | Rejection {
    if (!hasRequiredColumns(mapping)) {
      return new Rejection('unmapped_columns', '', { needsAnswer: true });
    }
    if (row.rejection) return row.rejection;
    if (getCell(row.cells, mapping, 'procedure') === '') {
      return new Rejection('missing_procedure', getCell(row.cells, mapping, 'date'));
    }
    const caseCount = caseCountReader.readValue(row);
    if (caseCount instanceof Rejection) return caseCount;
    const values = {
      date: dateReader.readValue(row),
      durationMin: durationReader.readValue(row),
      role: roleReader.readValue(row),
    };
    const rejection = Object.values(values).find((value) => value instanceof Rejection);
    if (rejection) return rejection;
    const { data, error } = schema.safeParse(
      {
        ...values,
        ...readTextFields(row.cells, input),
        milestoneIds: [],
        excludedMilestoneIds: [],
      },
      { reportInput: true },
    );
    return data ? Array<EntryFields>(caseCount).fill(data) : createValidationRejection(error);
  }

  return {
    readEntries,
    questions: [...dateReader.questions, ...durationReader.questions, ...caseCountReader.questions],
    listRoleValues: roleReader.listValues,
  };
}

/**
 * Returns a test for whether an earlier sheet has the same occurrence of an entry, as when one
 * sheet is a filtered copy of another. Importing the sheets one by one gives the same result.
 */
function createDuplicateDetector(): (entry: EntryFields, sheetName: string) => boolean {
  const sheetKeys = new Multiset();
  const acceptedKeys = new Multiset();
  return (entry, sheetName) => {
    const key = createContentKey(entry);
    const sheetKey = `${sheetName}\0${key}`;
    sheetKeys.addKey(sheetKey);
    const isDuplicate = sheetKeys.getCount(sheetKey) <= acceptedKeys.getCount(key);
    if (!isDuplicate) acceptedKeys.addKey(key);
    return isDuplicate;
  };
}

export async function convertTable(
  table: Table,
  settings: ImportSettings,
  context: ImportContext,
): Promise<Conversion> {
  const input = { ...settings, table, parseDateCell: createDateParser(table.dateEpoch) };
  const rows = await selectDataRows(input, context.assertActive);
  if (rows.length > MAX_ROW_COUNT) throw new ImportFileError('too_many_rows');
  const reader = createRowReader({ ...input, rows }, context);
  const isDuplicate = createDuplicateDetector();
  const acceptedRows: AcceptedRow[] = [];
  const rejectedRows: RejectedRow[] = [];

  function convertRow(row: DataRow): void {
    const { location } = row;
    const result = reader.readEntries(row);
    if (result instanceof Rejection) {
      rejectedRows.push({ ...location, ...result });
      return;
    }
    for (const entry of result) {
      if (location.sheetName && isDuplicate(entry, location.sheetName)) {
        rejectedRows.push({ ...location, ...new Rejection('duplicate_row', entry.procedure) });
      } else {
        acceptedRows.push({ location, entry });
      }
    }
    if (acceptedRows.length > MAX_ROW_COUNT) throw new ImportFileError('too_many_rows');
  }

  await mapInSlices(rows, convertRow, context.assertActive);
  const { questions, listRoleValues } = reader;
  return { acceptedRows, rejectedRows, milestones: [], questions, roleValues: listRoleValues() };
}
