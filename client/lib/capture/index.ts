export { CaptureQueue } from './CaptureQueue';
export {
  countQueuedCaptures,
  deleteCapture,
  getCapture,
  getCaptureDraft,
  listCaptures,
} from './captureRepository';
export { getRemainingMinutes } from './captureSchedule';
export type { Capture, CaptureContent, CaptureDraft } from './types';
