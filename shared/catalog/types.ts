import type { MilestoneRules } from '@shared/milestone';
import type { Locale } from '@shared/profile';

export type LocalizedText = Record<Locale, string>;

export interface Procedure {
  /** Derived from the English name. It is never stored. */
  id: string;
  names: LocalizedText;
  /** Other names in any language, Latin and American spellings included. */
  synonyms: string[];
  abbreviations: string[];
  /** The `abbreviations` that also mean something outside the catalog. */
  ambiguousAbbreviations: string[];
  /** Keywords that identify the procedure without being its name. */
  extraKeywords: KeywordSet;
  /** The procedures that are a direct variant of this one. */
  variantIds: string[];
}

/** A procedure or a specialty, named in the requested locale. */
export interface CatalogOption {
  id: string;
  name: string;
}

export type KeywordSet = Pick<MilestoneRules, 'keywords' | 'wholeWordKeywords'>;
