import type { LocalDate } from '@shared/date';
import type { Entry, EntrySource, Role } from '@shared/entry';
import type { Locale } from '@shared/profile';
import type { SeededRandom } from './random';
import type { SampleCase } from './sampleCases';
import { STAFF_SURNAMES, VOCABULARY } from './vocabulary';

interface SampleEntryOptions {
  sampleCase: SampleCase;
  procedure: string;
  date: LocalDate;
  createdAt: string;
  /** 0 at the start of the logbook and 1 at its end. The operator share grows with it. */
  seniority: number;
  locale: Locale;
}

const MAX_MINOR_DURATION_MIN = 30;
const MIN_MAJOR_DURATION_MIN = 90;
const SOURCES: EntrySource[] = ['scan', 'scan', 'manual', 'manual', 'voice'];

function isMinorCase({ typicalDurationMin }: SampleCase): boolean {
  return typicalDurationMin <= MAX_MINOR_DURATION_MIN;
}

function drawRole(random: SeededRandom, sampleCase: SampleCase, seniority: number): Role {
  if (isMinorCase(sampleCase)) {
    return random.drawBoolean(0.55 + 0.45 * seniority) ? 'operator' : 'assist';
  }
  const isMajor = sampleCase.typicalDurationMin >= MIN_MAJOR_DURATION_MIN;
  if (!isMajor && random.drawBoolean(0.8 * seniority)) return 'operator';
  if (random.drawBoolean(0.35 + 0.45 * seniority)) return 'first_assist';
  return random.drawBoolean(0.88) ? 'assist' : 'observer';
}

/** Returns a multiple of 5 between 70% and 140% of the typical duration. */
function drawDuration(random: SeededRandom, { typicalDurationMin }: SampleCase): number {
  return Math.round((typicalDurationMin * random.drawInteger(70, 140)) / 500) * 5;
}

export function createSampleEntry(random: SeededRandom, options: SampleEntryOptions): Entry {
  const { sampleCase, procedure, date, createdAt, seniority, locale } = options;
  const { staffTitle, theatres, treatmentRooms, notes } = VOCABULARY[locale];
  const role = drawRole(random, sampleCase, seniority);
  const staffName = `${staffTitle} ${random.drawWeightedItem(STAFF_SURNAMES, (_, index) => 1 / (index + 1))}`;
  const source = random.drawItem(SOURCES);
  return {
    id: random.drawUuid(),
    date,
    procedure,
    diagnosis: sampleCase.diagnosis?.[locale] ?? null,
    role,
    operatorName: role === 'operator' ? null : staffName,
    supervisorName: role === 'operator' ? staffName : null,
    durationMin: drawDuration(random, sampleCase),
    setting: random.drawItem(isMinorCase(sampleCase) ? treatmentRooms : theatres),
    notes: random.drawBoolean(0.2) ? random.drawItem(notes) : null,
    milestoneIds: [],
    excludedMilestoneIds: [],
    source,
    aiFields: source === 'manual' ? [] : ['date', 'procedure', 'durationMin'],
    createdLocalDate: date,
    createdAt,
    updatedAt: createdAt,
  };
}
