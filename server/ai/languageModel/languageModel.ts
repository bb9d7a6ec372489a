import { z } from 'zod';
import type { ExtractionInput } from '../extraction';
import { createModelClient, type ModelServerConfig } from '../modelClient';
import { createMessages, type ModelValues, modelValuesSchema } from './prompt';

export interface LanguageModel {
  /** Returns the model's unverified reading of redacted text. Throws `ModelError`. */
  proposeValues(input: ExtractionInput, signal: AbortSignal): Promise<ModelValues>;
}

const MAX_REPLY_TOKEN_COUNT = 400;

const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: { name: 'logbook_entry', strict: true, schema: z.toJSONSchema(modelValuesSchema) },
} as const;

const completionSchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});

/** Returns a `LanguageModel` for a server that implements `POST /chat/completions`. */
export function createLanguageModel(config: ModelServerConfig): LanguageModel {
  const modelClient = createModelClient('language model', config);
  return {
    proposeValues: (input, signal) =>
      modelClient.sendRequest(async (client, options) => {
        const reply = await client.chat.completions.create(
          {
            model: config.model,
            messages: createMessages(input),
            response_format: RESPONSE_FORMAT,
            temperature: 0,
            max_tokens: MAX_REPLY_TOKEN_COUNT,
          },
          options,
        );
        const [{ message }] = completionSchema.parse(reply).choices;
        return modelValuesSchema.partial().parse(JSON.parse(message.content));
      }, signal),
  };
}
