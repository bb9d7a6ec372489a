import type { AnnotatedDocument } from '../../../mentions/findMentions';
import type { Assignment } from '../duty';
import { findAnnotatedStaff } from './annotatedStaff';
import { findLabelledStaff } from './labelledStaff';
import { findStatedDuties } from './statedDuties';

/** Returns who had which duty, from the labels, the remarks and the sentences of `document`. */
export function findAssignments(document: AnnotatedDocument): Assignment[] {
  const stated = findStatedDuties(document);
  if (document.kind === 'voice') return stated;
  return [...findLabelledStaff(document), ...findAnnotatedStaff(document), ...stated];
}
