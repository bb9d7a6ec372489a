import { resolveRole } from '@shared/draft';
import type { Role } from '@shared/entry';
import { removeBirthNumbers } from '@shared/redaction';
import { normalizeText } from '@shared/text';
import { getCell, type ColumnMapping } from '../columns/mapping';
import { memoizeParser } from '../memoizeParser';
import { getRoleChoice } from '../roleChoices';
import type { RoleValue } from '../types';
import { getHeading, type DataRow, type ReaderInput } from './fieldReader';
import { parseRole } from './parseRole';
import { Rejection } from './Rejection';

const POSITIVE_MARK = /^([x×✓✔+*1ay]|[aá]no|yes|true|pravda|j[aá]|me|self)$/i;
const NEGATIVE_MARK = /^([-–—0n]?|ni?e|no|false|nepravda)$/i;
const NAME_SEPARATOR = /[,;/+\n]| a | and /;

export interface RoleReader {
  readValue: (row: DataRow) => Role | Rejection;
  /** Returns the values that `readValue` has seen, the most frequent first. */
  listValues: () => RoleValue[];
}

/** Returns the operator cell, unless it is a tick that stands for the user's role. */
export function readOperatorName(cells: string[], mapping: ColumnMapping): string {
  const text = getCell(cells, mapping, 'operatorName');
  const isMark = POSITIVE_MARK.test(text) || NEGATIVE_MARK.test(text);
  return isMark && !mapping.includes('role') ? '' : text;
}

/**
 * Returns a function that gives the text that determines a row's role in a table without a role
 * column: the heading of the team column with a tick or the user's name, or else the first member.
 */
function createTeamReader(
  { table, mapping }: ReaderInput,
  displayName: string | null,
): (cells: string[]) => string | Rejection {
  const teamColumns = mapping.flatMap((target, index) =>
    target === 'operatorName' || target === 'roleMark'
      ? [{ index, heading: getHeading(table, index) }]
      : [],
  );
  const refersToUser = memoizeParser(
    (text) =>
      POSITIVE_MARK.test(text) ||
      resolveRole({ assistants: text.split(NAME_SEPARATOR) }, displayName) !== null,
  );
  return (cells) => {
    const members = teamColumns
      .map(({ index, heading }) => ({ heading, text: cells[index] ?? '' }))
      .filter(({ text }) => !NEGATIVE_MARK.test(text));
    const [userMember, ...otherUserMembers] = members.filter(({ text }) => refersToUser(text));
    const labels = members.map(({ heading, text }) => `${heading}: ${text}`);
    if (otherUserMembers.length > 0 || members.some(({ text }) => Number(text) > 1)) {
      return new Rejection('ambiguous_role', labels.join(', '));
    }
    return userMember?.heading ?? labels[0] ?? '';
  };
}

export function createRoleReader(input: ReaderInput, displayName: string | null): RoleReader {
  const { mapping } = input;
  const readTeam = createTeamReader(input, displayName);
  const valuesByKey = new Map<string, RoleValue>();

  const getRoleValue = memoizeParser((text) => {
    // The prefix keeps a cell such as "constructor" from naming a property of Object.
    const key = `role:${normalizeText(text)}`;
    const label = removeBirthNumbers(text);
    const value = valuesByKey.get(key) ?? {
      key,
      label,
      rowCount: 0,
      recognizedRole: parseRole(text),
    };
    valuesByKey.set(key, value);
    return value;
  });

  function readValue({ cells }: DataRow): Role | Rejection {
    const text = mapping.includes('role') ? getCell(cells, mapping, 'role') : readTeam(cells);
    if (text instanceof Rejection) return text;
    const value = getRoleValue(text);
    value.rowCount++;
    const choice = getRoleChoice(input, value);
    if (choice === 'skip') return new Rejection('skipped_role', text);
    const code = text === '' ? 'missing_role' : 'unknown_role';
    return choice ?? new Rejection(code, text, { needsAnswer: true });
  }

  return {
    readValue,
    listValues: () =>
      [...valuesByKey.values()].sort((left, right) => right.rowCount - left.rowCount),
  };
}
