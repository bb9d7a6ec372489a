import { create } from 'zustand';
import type { Reward } from '@/lib/db';
import { listCelebrations, type Celebration } from '@/lib/progress/celebrations';

interface CelebrationState {
  celebrations: Celebration[];
  /** Increases with each reward, so that the next one restarts the animation and timer. */
  sequenceNumber: number;
}

export const useCelebrationStore = create<CelebrationState>(() => ({
  celebrations: [],
  sequenceNumber: 0,
}));

/** Shows the completed milestones, new level and new badges of `reward`, if it has any. */
export function celebrateReward(reward: Reward): void {
  const celebrations = listCelebrations(reward);
  if (celebrations.length === 0) return;
  useCelebrationStore.setState(({ sequenceNumber }) => ({
    celebrations,
    sequenceNumber: sequenceNumber + 1,
  }));
}

export function hideCelebration(): void {
  if (useCelebrationStore.getState().celebrations.length === 0) return;
  useCelebrationStore.setState({ celebrations: [] });
}
