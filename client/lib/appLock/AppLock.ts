import { createObservable } from '@/lib/observable';

/** Time away that does not lock, such as in the gallery, the share sheet or the mail app. */
export const LOCK_GRACE_PERIOD_MS = 60_000;

export interface AppLockState {
  isLocked: boolean;
  /** False in the app switcher and behind system prompts. */
  isInForeground: boolean;
}

/** Decides when the app locks. It prompts by itself once per lock, so a refusal cannot loop. */
export class AppLock {
  readonly state;
  private backgroundTime: number | null = null;
  private isAuthenticating = false;

  constructor(
    private readonly isEnabled: () => boolean,
    private readonly authenticateUser: () => Promise<boolean>,
  ) {
    this.state = createObservable<AppLockState>({ isLocked: isEnabled(), isInForeground: true });
  }

  readonly requestUnlock = async (): Promise<void> => {
    if (this.isAuthenticating || !this.state.getValue().isLocked) return;
    this.isAuthenticating = true;
    try {
      if (await this.authenticateUser()) this.updateState({ isLocked: false });
    } finally {
      this.isAuthenticating = false;
    }
  };

  async handleAppStateChange(appState: string, nowTime: number): Promise<void> {
    if (appState !== 'active') {
      // Android's passcode prompt puts the app in the background.
      if (appState === 'background' && !this.isAuthenticating) this.backgroundTime ??= nowTime;
      this.updateState({ isInForeground: false });
      return;
    }
    const elapsedMs = nowTime - (this.backgroundTime ?? nowTime);
    this.backgroundTime = null;
    const mustLock = this.isEnabled() && (elapsedMs < 0 || elapsedMs > LOCK_GRACE_PERIOD_MS);
    this.updateState(
      mustLock ? { isInForeground: true, isLocked: true } : { isInForeground: true },
    );
    if (mustLock) await this.requestUnlock();
  }

  private updateState(changes: Partial<AppLockState>): void {
    this.state.setValue({ ...this.state.getValue(), ...changes });
  }
}
