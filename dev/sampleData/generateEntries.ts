import { listProcedures } from '@shared/catalog';
import type { LocalDate } from '@shared/date';
import type { Entry } from '@shared/entry';
import type { Locale } from '@shared/profile';
import { createSampleEntry } from './createSampleEntry';
import { SeededRandom } from './random';
import { ROUTINE_CASES, type SampleCase } from './sampleCases';
import { countDaysInMonths, createTimestamp, drawWorkDates, listDays } from './sampleDates';
import { VOCABULARY } from './vocabulary';

interface EntryGeneratorOptions {
  count: number;
  seed: number;
  endDate: LocalDate;
  monthCount: number;
  locale: Locale;
}

const ROUTINE_CASE_SHARE = 0.85;

function drawCase(random: SeededRandom): SampleCase {
  if (random.drawBoolean(ROUTINE_CASE_SHARE)) {
    return random.drawWeightedItem(ROUTINE_CASES, ({ weight }) => weight);
  }
  const procedure = random.drawItem(listProcedures());
  return { procedure, weight: 1, typicalDurationMin: 60, hasSide: false, diagnosis: null };
}

function drawWording(random: SeededRandom, sampleCase: SampleCase, locale: Locale): string {
  const { names, synonyms, abbreviations } = sampleCase.procedure;
  const { sides, qualifiers } = VOCABULARY[locale];
  const terms = random.drawBoolean(0.25) ? [...synonyms, ...abbreviations] : [];
  const parts = new Set([random.drawItem([names[locale], ...terms])]);
  if (sampleCase.hasSide) parts.add(random.drawItem(sides));
  while (parts.size < 4 && random.drawBoolean(0.4)) parts.add(random.drawItem(qualifiers));
  return [...parts].join(', ');
}

/**
 * Returns `count` entries over the `monthCount` months up to `endDate`, oldest first. A few
 * procedures dominate, with a long tail of rare ones and of different wordings.
 */
export function generateEntries(options: EntryGeneratorOptions): Entry[] {
  const { count, seed, endDate, monthCount, locale } = options;
  const random = new SeededRandom(seed);
  const days = listDays(endDate, countDaysInMonths(monthCount));
  return drawWorkDates(random, days, count).map((date, index) => {
    const sampleCase = drawCase(random);
    return createSampleEntry(random, {
      sampleCase,
      procedure: drawWording(random, sampleCase, locale),
      date,
      createdAt: createTimestamp(date, endDate, index),
      seniority: index / count,
      locale,
    });
  });
}
