import { createProcedureMilestone } from '@shared/catalog';
import { addDays, type LocalDate } from '@shared/date';
import { MILESTONE_DEFAULTS, type Milestone, type MilestoneFields } from '@shared/milestone';
import { SeededRandom } from './random';

const DAYS_UNTIL_EXAM = 174;
const ID_SEED = 3;

function listMilestoneFields(today: LocalDate): MilestoneFields[] {
  const examFields = { type: 'curriculum', dueDate: addDays(today, DAYS_UNTIL_EXAM) } as const;
  return [
    { ...createProcedureMilestone('appendectomy', 25, 'en'), ...examFields },
    { ...createProcedureMilestone('cholecystectomy', 30, 'en'), ...examFields },
    { ...createProcedureMilestone('hernia_repair', 25, 'en'), ...examFields },
    createProcedureMilestone('chest_drain_insertion', 10, 'en'),
    createProcedureMilestone('central_venous_catheter_insertion', 5, 'en'),
    {
      ...createProcedureMilestone('colectomy', 15, 'en'),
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
