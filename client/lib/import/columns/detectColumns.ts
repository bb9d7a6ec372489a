import { parseClockTime } from '@shared/date';
import { hasBirthNumber, isGivenName, removeBirthNumbers } from '@shared/redaction';
import { splitWords } from '@shared/text';
import { MAX_COLUMN_COUNT } from '../limits';
import { parseRole } from '../rows/parseRole';
import type { Column, SheetRow, Table } from '../types';
import {
  findDurationUnit,
  INEXACT_RANK,
  isPatientHeading,
  isTimeHeading,
  matchHeading,
  type HeadingMatch,
} from './headings';
import { assignColumn, type ColumnMapping } from './mapping';

const INSPECTED_VALUE_COUNT = 30;
const SAMPLE_COUNT = 2;
const CONTENT_RANK = 3 * INEXACT_RANK;
const DOCTOR_TITLE = /\b(mudr|dr|prof|doc|prim)\b/i;

interface ColumnContent {
  index: number;
  heading: string;
  /** The first non-empty cells. */
  values: string[];
}

function listFirstValues(rows: SheetRow[], columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const value = cells[columnIndex];
    if (value) values.push(value);
    if (values.length === INSPECTED_VALUE_COUNT) break;
  }
  return values;
}

function isMajority(values: string[], predicate: (value: string) => unknown): boolean {
  return values.filter(predicate).length > values.length / 2;
}

function isPatientIdentifier(value: string): boolean {
  const words = splitWords(value);
  const isName = words.length <= 3 && words.some((key) => isGivenName({ key }));
  return hasBirthNumber(value) || (isName && !DOCTOR_TITLE.test(value));
}

/** Includes a heading over two rows, such as "Date" above "of birth". */
function hasPatientHeading({ heading, values: [firstValue = ''] }: ColumnContent): boolean {
  return isPatientHeading(matchHeading(heading)?.target === 'date' ? firstValue : heading);
}

function isDurationColumn({ heading, values }: ColumnContent): boolean {
  return (
    isTimeHeading(heading) &&
    (findDurationUnit(heading) === 'minutes' ||
      isMajority(values, (value) => /^\d/.test(value) && parseClockTime(value) === null))
  );
}

function matchColumn(column: ColumnContent): HeadingMatch | null {
  const { heading, values } = column;
  if (hasPatientHeading(column)) return null;
  const match = matchHeading(heading);
  const canHoldRoles = !match || match.target === 'operatorName' || match.rank >= INEXACT_RANK;
  if (canHoldRoles && isMajority(values, parseRole)) return { target: 'role', rank: CONTENT_RANK };
  // A hospital system's "Výkon" column holds billing codes, with the name in another column.
  const hasCodes =
    match?.target === 'procedure' && isMajority(values, (value) => /^\d+$/.test(value));
  if (match) return hasCodes ? { ...match, rank: CONTENT_RANK } : match;
  if (parseRole(heading)) return { target: 'roleMark', rank: CONTENT_RANK };
  return isDurationColumn(column) ? { target: 'durationMin', rank: CONTENT_RANK } : null;
}

function describeColumn(column: ColumnContent, hasMatch: boolean): Column {
  const { index, heading, values } = column;
  const isPatientData =
    hasPatientHeading(column) || (!hasMatch && isMajority(values, isPatientIdentifier));
  const samples = isPatientData ? [] : [...new Set(values)].slice(0, SAMPLE_COUNT);
  return { index, heading, isPatientData, samples: samples.map(removeBirthNumbers) };
}

/** Describes the non-empty columns, and maps those whose heading or content is recognized. */
export function detectColumns(
  headings: string[],
  rows: SheetRow[],
): Pick<Table, 'columns' | 'detectedMapping'> {
  const cellCount = rows.reduce((max, { cells }) => Math.max(max, cells.length), headings.length);
  const contents = Array.from({ length: Math.min(cellCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const content = { index, heading: headings[index] ?? '', values: listFirstValues(rows, index) };
    return { ...content, match: matchColumn(content) };
  });
  const hasRoleColumn = contents.some(({ match }) => match?.target === 'role');
  // The best column of a target is assigned last, and so replaces the others.
  const detectedMapping = contents
    .flatMap(({ index, match, values }) =>
      match ? [{ ...match, index, isEmpty: Number(values.length === 0) }] : [],
    )
    .filter(({ target }) => target !== 'roleMark' || !hasRoleColumn)
    .sort(
      (left, right) =>
        right.isEmpty - left.isEmpty || right.rank - left.rank || right.index - left.index,
    )
    .reduce<ColumnMapping>(
      (mapping, { index, target }) => assignColumn(mapping, index, target),
      contents.map(() => null),
    );
  const columns = contents
    .filter(({ index, values }) => values.length > 0 || detectedMapping[index])
    .map((content) => describeColumn(content, content.match !== null));
  return { columns, detectedMapping };
}
