import type { TFunction } from 'i18next';
import { formatColumnName, type Column, type ColumnTarget } from '@/lib/import';

const MAX_TEXT_LENGTH = 32;

export function shortenText(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > MAX_TEXT_LENGTH ? `${line.slice(0, MAX_TEXT_LENGTH).trimEnd()}…` : line;
}

export function describeColumn(t: TFunction, { heading, index }: Column): string {
  const name = formatColumnName(index);
  return shortenText(heading) || t('dataImport.columns.unnamed', { name });
}

export function describeTarget(t: TFunction, target: ColumnTarget | null): string {
  switch (target) {
    case null:
    case 'startTime':
    case 'endTime':
    case 'caseCount':
    case 'roleMark':
      return t(`dataImport.targets.${target ?? 'none'}`);
    default:
      return t(`entry.fields.${target}`);
  }
}
