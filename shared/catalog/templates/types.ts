import type { LocalDate } from '@shared/date';
import type { Role } from '@shared/entry';
import type { LocalizedText } from '../types';

export interface TemplateRow {
  /** Unique within its template. */
  id: string;
  names: LocalizedText;
  targetCount: number;
  roles: Role[];
  /** Catalog procedures that count, each with its variants. */
  procedureIds?: string[];
  /** Further keywords, separated by semicolons: `stem-` is a substring, any other a whole word. */
  keywordList?: string;
  /** Excluded keywords beyond those of `procedureIds`, separated by semicolons. */
  exclusionList?: string;
}

export interface MilestoneTemplate {
  id: string;
  names: LocalizedText;
  /** The document that states the target counts. */
  source: LocalizedText;
  /** The date of the version of `source` that the rows follow. */
  sourceDate: LocalDate;
  specialtyIds: string[];
  rows: TemplateRow[];
}
