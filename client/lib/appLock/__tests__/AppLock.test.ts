import { expect, it, vi } from 'vitest';
import { AppLock, LOCK_GRACE_PERIOD_MS } from '../AppLock';

const LONG_ABSENCE_MS = LOCK_GRACE_PERIOD_MS + 1;

async function leaveAndReturn(appLock, appState, durationMs) {
  await appLock.handleAppStateChange(appState, 0);
  expect(appLock.state.getValue().isInForeground).toBe(false);
  await appLock.handleAppStateChange('active', durationMs);
}

it.each([
  ['inactive', true],
  ['inactive', false],
  ['background', true],
  ['background', false],
])(
  'regression (App lock): a prompt that makes the app %s and answers %s is shown once',
  async (appState, isAccepted) => {
    const authenticateUser = vi.fn(async () => {
      await appLock.handleAppStateChange(appState, 0);
      return isAccepted;
    });
    const appLock = new AppLock(() => true, authenticateUser);

    await appLock.requestUnlock();
    await appLock.handleAppStateChange('active', LONG_ABSENCE_MS);

    expect(authenticateUser).toHaveBeenCalledTimes(1);
    expect(appLock.state.getValue()).toEqual({ isLocked: !isAccepted, isInForeground: true });
  },
);

it.each([
  [
    'regression (App lock): the iOS share sheet does not relock',
    'inactive',
    LONG_ABSENCE_MS,
    false,
  ],
  ['regression (App lock): the Android camera does not relock', 'background', 20_000, false],
  ['locks after the grace period', 'background', LONG_ABSENCE_MS, true],
  ['locks when the clock was set back', 'background', -1, true],
])('%s', async (_title, appState, durationMs, isLocked) => {
  const authenticateUser = vi.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  const appLock = new AppLock(() => true, authenticateUser);
  await appLock.requestUnlock();

  await leaveAndReturn(appLock, appState, durationMs);

  expect(appLock.state.getValue().isLocked).toBe(isLocked);
  expect(authenticateUser).toHaveBeenCalledTimes(isLocked ? 2 : 1);
});

it('never locks while disabled', async () => {
  const appLock = new AppLock(() => false, vi.fn());
  await leaveAndReturn(appLock, 'background', LONG_ABSENCE_MS);
  expect(appLock.state.getValue().isLocked).toBe(false);
});
