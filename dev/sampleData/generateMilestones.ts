import { createProcedureMilestone, listCommonProcedures } from '@shared/catalog';
import { addDays, type LocalDate } from '@shared/date';
import { ROLES, type Role } from '@shared/entry';
import { MILESTONE_DEFAULTS, MILESTONE_TYPES, type Milestone } from '@shared/milestone';
import type { Locale } from '@shared/profile';
import { SeededRandom } from './random';
import { ROUTINE_CASES } from './sampleCases';
import { createTimestamp } from './sampleDates';

interface MilestoneGeneratorOptions {
  count: number;
  seed: number;
  /** Due dates fall around and after this day. */
  endDate: LocalDate;
  locale: Locale;
}

const MAX_COUNT = 40;
const TARGET_COUNTS = [5, 10, 25, 50, 100, 250, 1000];
const ROLE_SETS: (readonly Role[])[] = [
  ['operator', 'first_assist'],
  ['first_assist', 'assist'],
  ROLES,
];

/** Returns `count` distinct milestones (at most 40) that entries of `generateEntries` match. */
export function generateMilestones(options: MilestoneGeneratorOptions): Milestone[] {
  const { count, seed, endDate, locale } = options;
  if (count > MAX_COUNT) throw new RangeError(`count must be at most ${MAX_COUNT}, got ${count}.`);
  // The inverted seed keeps the ids distinct from those of entries generated with the same seed.
  const random = new SeededRandom(~seed);
  const procedureIds = new Set([
    ...ROUTINE_CASES.map(({ procedure }) => procedure.id),
    ...listCommonProcedures('general_surgery', locale).map(({ id }) => id),
  ]);
  return [...procedureIds].slice(0, count).map((procedureId, index) => {
    const createdAt = createTimestamp(addDays(endDate, -365), endDate, index);
    return {
      ...MILESTONE_DEFAULTS,
      ...createProcedureMilestone(procedureId, locale),
      targetCount: random.drawItem(TARGET_COUNTS),
      id: random.drawUuid(),
      type: random.drawItem(MILESTONE_TYPES),
      roles: [...random.drawItem(ROLE_SETS)],
      dueDate: random.drawBoolean(0.7) ? addDays(endDate, random.drawInteger(-60, 720)) : null,
      createdAt,
      updatedAt: createdAt,
    };
  });
}
