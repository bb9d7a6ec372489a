import type { Logger } from 'pino';
import { isSuccessfulDraft, type StructuredDraft } from '@shared/draft';
import type { ExtractionInput } from './extraction';
import type { LanguageModel } from './languageModel/languageModel';
import { mergeModelValues } from './languageModel/mergeModelValues';
import { ModelError } from './modelClient';
import type { TaskRunner } from './taskRunner';

export interface StructuringOptions {
  taskRunner: TaskRunner;
  languageModel: LanguageModel | undefined;
  logger: Logger;
}

/**
 * Redacts `rawInput.text` and reads it with the built-in extractor and the language model, if any.
 * When the model fails, returns the built-in draft if it is successful, else throws `ModelError`.
 */
export async function structureText(
  rawInput: ExtractionInput,
  { taskRunner, languageModel, logger }: StructuringOptions,
  signal: AbortSignal,
): Promise<StructuredDraft> {
  const { input, builtInDraft } = await taskRunner.runTask(
    'redactAndExtractDraft',
    rawInput,
    signal,
  );
  if (!languageModel || input.text.trim() === '') return builtInDraft;
  try {
    const values = await languageModel.proposeValues(input, signal);
    const supportedValues = await taskRunner.runTask(
      'selectSupportedValues',
      { ...input, values },
      signal,
    );
    return mergeModelValues(builtInDraft, supportedValues);
  } catch (error) {
    if (!(error instanceof ModelError) || !isSuccessfulDraft(builtInDraft)) throw error;
    logger.warn(error.message);
    return builtInDraft;
  }
}
