import { z } from 'zod';
import { MILESTONE_DEFAULTS, milestoneFieldsSchema, type MilestoneFields } from '@shared/milestone';
import { addExcludedKeywords, addKeywords, parseKeywords, splitKeywords } from './keywords';

export interface MilestoneFormValues extends Omit<MilestoneFields, 'targetCount' | 'initialCount'> {
  targetCount: string;
  initialCount: string;
  /** The text in the keyword input. It counts without being confirmed. */
  typedKeywords: string;
  /** The same for the input of `excludedKeywords`. */
  typedExcludedKeywords: string;
}

export function createFormValues({
  targetCount,
  initialCount,
  ...fields
}: Partial<MilestoneFields>): MilestoneFormValues {
  return {
    ...MILESTONE_DEFAULTS,
    name: '',
    type: 'curriculum',
    roles: ['operator'],
    ...fields,
    targetCount: targetCount ? String(targetCount) : '',
    initialCount: initialCount ? String(initialCount) : '',
    typedKeywords: '',
    typedExcludedKeywords: '',
  };
}

/** Returns 0 for blank `text`, and NaN for anything but digits and spaces. */
function parseCount(text: string): number {
  return /^[\d\s]*$/.test(text) ? Number(text.replace(/\s/g, '')) : NaN;
}

/** Converts the form's text to fields, without validating them. */
export function toMilestoneFields({
  typedKeywords,
  typedExcludedKeywords,
  ...values
}: MilestoneFormValues): MilestoneFields {
  return {
    ...values,
    ...addKeywords(values, parseKeywords(typedKeywords)),
    excludedKeywords: addExcludedKeywords(
      values.excludedKeywords,
      splitKeywords(typedExcludedKeywords),
    ),
    targetCount: parseCount(values.targetCount),
    initialCount: parseCount(values.initialCount),
  };
}

export const milestoneFormSchema = z
  .custom<MilestoneFormValues>()
  .transform(toMilestoneFields)
  .pipe(milestoneFieldsSchema);
