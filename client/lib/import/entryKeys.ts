import type { EntryFields } from '@shared/entry';
import { normalizeText } from '@shared/text';

/** Equal for entries that can be the same case, described in more or less detail. */
export function createCaseKey({ date, role, procedure }: EntryFields): string {
  return `${date}\0${role}\0${normalizeText(procedure)}`;
}

/** Equal for entries whose form fields differ at most in letter case, accents and spacing. */
export function createContentKey(entry: EntryFields): string {
  const { diagnosis, operatorName, supervisorName, durationMin, setting, notes } = entry;
  const details = [diagnosis, operatorName, supervisorName, durationMin, setting, notes];
  return `${createCaseKey(entry)}\0${normalizeText(details.join('\0'))}`;
}
