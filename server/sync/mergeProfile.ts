import type { ProfilePatch, SyncReply } from '@shared/api';
import type { Profile } from '@shared/profile';
import { isLater } from './timestamps';

type StoredProfile = SyncReply['profile'];
type TermsAcceptance = Pick<Profile, 'termsVersion' | 'termsAcceptedAt'>;

/** Version and time belong together: the higher version wins, then the later time. */
function mergeTermsAcceptance(stored: TermsAcceptance, patch: ProfilePatch): TermsAcceptance {
  const termsVersion = patch.termsVersion ?? stored.termsVersion;
  const termsAcceptedAt = patch.termsAcceptedAt ?? stored.termsAcceptedAt;
  const advance =
    (termsVersion ?? -1) - (stored.termsVersion ?? -1) ||
    new Date(termsAcceptedAt ?? 0).getTime() - new Date(stored.termsAcceptedAt ?? 0).getTime();
  return advance > 0 ? { termsVersion, termsAcceptedAt } : stored;
}

/**
 * Merges `patch` per field; the later change wins. A change time in the future counts as `now`,
 * so that a wrong clock cannot block later changes.
 */
export function mergeProfile(
  stored: StoredProfile,
  patch: ProfilePatch,
  now: string,
): StoredProfile {
  const { changedAt: patchTimes, termsVersion, termsAcceptedAt, ...fields } = patch;
  const merged = {
    ...stored,
    ...mergeTermsAcceptance(stored, { termsVersion, termsAcceptedAt }),
    changedAt: { ...stored.changedAt },
  };
  for (const [field, value] of Object.entries(fields)) {
    const patchTime = patchTimes?.[field];
    const changedAt = patchTime && isLater(now, patchTime) ? patchTime : now;
    const storedTime = stored.changedAt[field];
    if (storedTime && isLater(storedTime, changedAt)) continue;
    Object.assign(merged, { [field]: value });
    merged.changedAt[field] = changedAt;
  }
  return merged;
}
