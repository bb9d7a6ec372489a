const WARM_UP_SECONDS = 0.3;

/**
 * Chromium can report a camera's video as ready while it still draws as a black frame. Until the
 * video has played, expo-camera now sees it as not ready, and the app retries the shutter.
 */
export function installCameraWarmUp(): void {
  Object.defineProperty(HTMLVideoElement.prototype, 'readyState', {
    get(this: HTMLVideoElement): number {
      const readyState: number = Reflect.get(HTMLMediaElement.prototype, 'readyState', this);
      const isWarmingUp = this.currentTime < WARM_UP_SECONDS;
      return isWarmingUp ? Math.min(readyState, this.HAVE_METADATA) : readyState;
    },
  });
}
