import { createProcedureMilestone } from '@shared/catalog';
import { addDays, type LocalDate } from '@shared/date';
import { MILESTONE_DEFAULTS, type Milestone, type MilestoneFields } from '@shared/milestone';
import { SeededRandom } from './random';

const DAYS_UNTIL_EXAM = 174;
const ID_SEED = 3;

function createRequirement(procedureId: string, targetCount: number): MilestoneFields {
  return {
    ...MILESTONE_DEFAULTS,
    ...createProcedureMilestone(procedureId, 'en'),
    type: 'requirement',
    targetCount,
    roles: ['operator'],
  };
}

function listMilestoneFields(today: LocalDate): MilestoneFields[] {
  const examFields = { type: 'curriculum', dueDate: addDays(today, DAYS_UNTIL_EXAM) } as const;
  return [
    { ...createRequirement('appendectomy', 25), ...examFields },
    { ...createRequirement('cholecystectomy', 30), ...examFields },
    { ...createRequirement('hernia_repair', 25), ...examFields },
    createRequirement('chest_drain_insertion', 10),
    createRequirement('central_venous_catheter_insertion', 5),
    {
      ...createRequirement('colectomy', 15),
      name: 'Assisting in colon resections',
      type: 'portfolio',
      roles: ['first_assist', 'assist'],
    },
    {
      ...MILESTONE_DEFAULTS,
      name: '200 cases as operator',
      type: 'portfolio',
      targetCount: 200,
      roles: ['operator'],
      matchesAnyProcedure: true,
    },
  ];
}

/** Returns the demo milestones, with `completedAt` not yet derived. */
export function createDemoMilestones(today: LocalDate, createdAt: string): Milestone[] {
  const random = new SeededRandom(ID_SEED);
  return listMilestoneFields(today).map((fields) => ({
    ...fields,
    id: random.drawUuid(),
    completedAt: null,
    createdAt,
    updatedAt: createdAt,
  }));
}
