// The CPU-bound steps of a draft. This module is also the entry point of the worker thread.

import type { DraftValues, StructuredDraft } from '@shared/draft';
import { redactPatientIdentifiers } from '@shared/redaction';
import { extractDraft, type ExtractionInput } from './extraction';
import { selectSupportedValues } from './languageModel/evidence';
import { removeInstructions } from './languageModel/instructions';
import type { ModelValues } from './languageModel/prompt';

export interface TaskInputs {
  redactAndExtractDraft: ExtractionInput;
  selectSupportedValues: ExtractionInput & { values: ModelValues };
}

export interface TaskResults {
  redactAndExtractDraft: { input: ExtractionInput; builtInDraft: StructuredDraft };
  selectSupportedValues: Partial<DraftValues>;
}

export type TaskName = keyof TaskInputs;

const TASKS: { [Name in TaskName]: (input: TaskInputs[Name]) => TaskResults[Name] } = {
  redactAndExtractDraft: (rawInput) => {
    const text = removeInstructions(redactPatientIdentifiers(rawInput.text).text);
    const input = { ...rawInput, text };
    return { input, builtInDraft: extractDraft(input) };
  },
  selectSupportedValues: ({ values, ...input }) => selectSupportedValues(values, input),
};

export default function executeTask<Name extends TaskName>(task: {
  name: Name;
  input: TaskInputs[Name];
}): TaskResults[Name] {
  return TASKS[task.name](task.input);
}
