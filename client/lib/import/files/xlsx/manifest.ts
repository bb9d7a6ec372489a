import type { LocalDate } from '@shared/date';
import { ImportFileError } from '../../ImportFileError';
import { DATE_EPOCH_1900, DATE_EPOCH_1904 } from '../cells';
import type { XlsxArchive } from './archive';
import { decodeString } from './strings';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

interface Relationship {
  id: string | undefined;
  /** The last segment of the type's URL, which strict and transitional files share. */
  type: string | undefined;
  path: string;
}

export interface WorkbookManifest {
  /** The visible worksheets in order, without chart sheets. */
  sheets: { name: string; path: string }[];
  sharedStringsPath: string;
  stylesPath: string;
  dateEpoch: LocalDate;
}

async function readRelationships(archive: XlsxArchive): Promise<Relationship[]> {
  const relationships: Relationship[] = [];
  await archive.parsePart(RELATIONSHIPS_PATH, {
    onOpenTag(name, getAttribute) {
      if (name !== 'Relationship') return;
      const target = getAttribute('Target') ?? '';
      relationships.push({
        id: getAttribute('Id'),
        type: getAttribute('Type')?.split('/').at(-1),
        path: target.startsWith('/') ? target.slice(1) : `xl/${target}`,
      });
    },
  });
  return relationships;
}

export async function readManifest(archive: XlsxArchive): Promise<WorkbookManifest> {
  if (!archive.hasPart(WORKBOOK_PATH)) throw new ImportFileError('unsupported_format');
  const relationships = await readRelationships(archive);
  const findPath = (partType: string): string =>
    relationships.find(({ type }) => type === partType)?.path ?? `xl/${partType}.xml`;
  const manifest: WorkbookManifest = {
    sheets: [],
    sharedStringsPath: findPath('sharedStrings'),
    stylesPath: findPath('styles'),
    dateEpoch: DATE_EPOCH_1900,
  };
  await archive.parsePart(WORKBOOK_PATH, {
    onOpenTag(tagName, getAttribute) {
      if (tagName === 'workbookPr' && /^(1|true)$/.test(getAttribute('date1904') ?? '')) {
        manifest.dateEpoch = DATE_EPOCH_1904;
      }
      if (tagName !== 'sheet' || /hidden/i.test(getAttribute('state') ?? '')) return;
      const name = decodeString(getAttribute('name') ?? '');
      const relationshipId = getAttribute('id');
      const relationship = relationships.find(({ id }) => id === relationshipId);
      if (!relationship) throw new Error(`The workbook has no relationship ${relationshipId}.`);
      if (relationship.type === 'worksheet')
        manifest.sheets.push({ name, path: relationship.path });
    },
  });
  return manifest;
}
