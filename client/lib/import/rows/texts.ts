import { removeBirthNumbers } from '@shared/redaction';
import { getCell } from '../columns/mapping';
import { getHeading, type ReaderInput } from './fieldReader';
import { readOperatorName } from './roles';

/** Joins the notes columns. One that the user added keeps its heading, as in "ASA: 2". */
function readNotes(cells: string[], { table, mapping }: ReaderInput): string {
  const hasSeveralColumns = mapping.indexOf('notes') !== mapping.lastIndexOf('notes');
  if (!hasSeveralColumns) return getCell(cells, mapping, 'notes');
  return cells
    .flatMap((text, index) => {
      if (mapping[index] !== 'notes' || text === '') return [];
      const heading = table.detectedMapping[index] === 'notes' ? '' : getHeading(table, index);
      return heading ? `${heading}: ${text}` : text;
    })
    .join('\n');
}

/** Returns the free-text fields of an entry, without birth numbers. */
export function readTextFields(cells: string[], input: ReaderInput): Record<string, string> {
  const { mapping } = input;
  return {
    procedure: removeBirthNumbers(getCell(cells, mapping, 'procedure')),
    diagnosis: removeBirthNumbers(getCell(cells, mapping, 'diagnosis')),
    operatorName: removeBirthNumbers(readOperatorName(cells, mapping)),
    supervisorName: removeBirthNumbers(getCell(cells, mapping, 'supervisorName')),
    setting: removeBirthNumbers(getCell(cells, mapping, 'setting')),
    notes: removeBirthNumbers(readNotes(cells, input)),
  };
}
