export { extractDraft, findCandidates } from './extractDraft';
export type { ExtractionInput } from './types';
