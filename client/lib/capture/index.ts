export { CaptureQueue } from './CaptureQueue';
export {
  countQueuedCaptures,
  deleteCapture,
  failExpiredCaptures,
  getCapture,
  getCaptureDraft,
  listCaptures,
} from './captureRepository';
export { getRemainingMinutes } from './captureSchedule';
export type { Capture, CaptureContent } from './types';
export { deleteTemporaryFiles } from './deleteTemporaryFiles';
export { createScanContent, readPhotos, type Photo, type PhotoProblem } from './readPhotos';
export { readRecording } from './readRecording';
export { splitSentText } from './sentTextSegments';
