import type { DraftField, DraftValues } from '@shared/draft';
import type { AnnotatedDocument } from '../mentions/findMentions';
import type { Span } from '../span';
import type { Candidate } from '../types';

/** The input of each collector that depends on the selected procedure. */
export interface ProcedureDocument extends AnnotatedDocument {
  procedure: Span | undefined;
}

export type FieldCandidates = { [Field in DraftField]?: Candidate<DraftValues[Field]>[] };
