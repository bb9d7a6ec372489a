import type { Logger } from 'pino';
import { isSuccessfulDraft, type StructuredDraft } from '@shared/draft';
import { redactPatientIdentifiers } from '@shared/redaction';
import { extractDraft, type ExtractionInput } from './extraction';
import { selectSupportedValues } from './languageModel/evidence';
import { removeInstructions } from './languageModel/instructions';
import type { LanguageModel } from './languageModel/languageModel';
import { mergeModelValues } from './languageModel/mergeModelValues';
import { ModelError } from './modelClient';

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
  const text = removeInstructions(redactPatientIdentifiers(rawInput.text).text);
  const input = { ...rawInput, text };
  const builtInDraft = extractDraft(input);
  if (!languageModel || text.trim() === '') return builtInDraft;
  try {
    const proposedValues = await languageModel.proposeValues(input, signal);
    return mergeModelValues(builtInDraft, selectSupportedValues(proposedValues, input));
  } catch (error) {
    if (!(error instanceof ModelError) || !isSuccessfulDraft(builtInDraft)) throw error;
    logger.warn(error.message);
    return builtInDraft;
  }
}
