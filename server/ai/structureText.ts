import type { Logger } from 'pino';
import { isSuccessfulDraft, type StructuredDraft } from '@shared/draft';
import { redactPatientIdentifiers } from '@shared/redaction';
import { extractDraft, type ExtractionInput } from './extraction';
import { selectSupportedValues } from './languageModel/evidence';
import { removeInstructions } from './languageModel/instructions';
import type { LanguageModel } from './languageModel/languageModel';
import { mergeModelValues } from './languageModel/mergeModelValues';
import { ModelError } from './modelClient';
import { throttleExtraction } from './throttleExtraction';

interface StructuringOptions {
  languageModel: LanguageModel | undefined;
  logger: Logger;
  signal: AbortSignal;
}

/**
 * Redacts `rawInput.text` and reads it with the built-in extractor and the language model, if any.
 * When the model fails, returns the built-in draft if it is successful, else throws `ModelError`.
 */
export async function structureText(
  rawInput: ExtractionInput,
  { languageModel, logger, signal }: StructuringOptions,
): Promise<StructuredDraft> {
  const { input, builtInDraft } = await throttleExtraction(rawInput.text, signal, () => {
    const text = removeInstructions(redactPatientIdentifiers(rawInput.text).text);
    const redactedInput = { ...rawInput, text };
    return { input: redactedInput, builtInDraft: extractDraft(redactedInput) };
  });
  if (!languageModel || input.text.trim() === '') return builtInDraft;
  try {
    const proposedValues = await languageModel.proposeValues(input, signal);
    const supportedValues = await throttleExtraction(input.text, signal, () =>
      selectSupportedValues(proposedValues, input),
    );
    return mergeModelValues(builtInDraft, supportedValues);
  } catch (error) {
    if (!(error instanceof ModelError) || !isSuccessfulDraft(builtInDraft)) throw error;
    logger.warn(error.message);
    return builtInDraft;
  }
}
