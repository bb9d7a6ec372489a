import { TERMS_VERSION, type Profile } from './profileSchema';

export const SETUP_STEPS = ['terms', 'specialty', 'stage'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** Returns the first step that `profile` has not completed, or null when Setup is finished. */
export function findOpenSetupStep(profile: Profile): SetupStep | null {
  if (profile.termsAcceptedAt === null || (profile.termsVersion ?? 0) < TERMS_VERSION)
    return 'terms';
  if (profile.specialty === null) return 'specialty';
  return profile.stage === null ? 'stage' : null;
}
