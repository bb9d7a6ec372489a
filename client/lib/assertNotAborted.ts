/** React Native's AbortSignal has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The operation was aborted.');
}
