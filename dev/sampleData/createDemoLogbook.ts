import { addDays, type LocalDate } from '@shared/date';
import type { Entry } from '@shared/entry';
import type { Milestone } from '@shared/milestone';
import { TERMS_VERSION, type Profile } from '@shared/profile';
import type { Badge } from '@shared/progress';
import { DEMO_DAY_COUNT, createDemoEntries } from './demoEntries';
import { createDemoMilestones } from './demoMilestones';
import { replayBadges } from './replayBadges';
import { createTimestamp } from './sampleDates';

interface DemoLogbook {
  profile: Profile;
  entries: Entry[];
  milestones: Milestone[];
  badges: Badge[];
}

/**
 * Returns 18 months of a fictional general surgery resident's work, ending on `today`. The ids
 * are the same for every `today`.
 */
export function createDemoLogbook(today: LocalDate): DemoLogbook {
  const signedUpAt = createTimestamp(addDays(today, -DEMO_DAY_COUNT), today, 0);
  const entries = createDemoEntries(today);
  const milestones = createDemoMilestones(today, signedUpAt);
  const badges = replayBadges(entries, milestones);
  return {
    profile: {
      locale: 'en',
      specialty: 'general_surgery',
      stage: 'trainee',
      displayName: 'Dr Eva Marková',
      workplace: 'Department of Surgery, University Hospital',
      defaultRole: 'first_assist',
      termsAcceptedAt: signedUpAt,
      termsVersion: TERMS_VERSION,
    },
    entries,
    milestones: milestones.map((milestone) => ({
      ...milestone,
      completedAt: badges.find(({ milestoneId }) => milestoneId === milestone.id)?.earnedAt ?? null,
    })),
    badges,
  };
}
