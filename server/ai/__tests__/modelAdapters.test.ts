import { inspect } from 'node:util';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createCompletionReply,
  createJsonReply,
  createRawReply,
  startModelServer,
} from '@dev/testing/modelServer';
import { createLanguageModel } from '../languageModel/languageModel';
import { ModelError } from '../modelClient';
import { createTranscriber } from '../transcription/transcriber';

const AUDIO = { bytes: Buffer.from([1, 2, 3]), mimeType: 'audio/mp4' };
const TEXT = 'Výkon: "Apendektómia"\n}';
const INPUT = { text: TEXT, kind: 'scan', locale: 'sk', referenceDate: '2026-03-11' };
const OPEN_SIGNAL = new AbortController().signal;

let modelServer;

beforeEach(async () => {
  modelServer = await startModelServer();
});
afterEach(() => modelServer.close());

function createConfig(overrides) {
  const { baseUrl } = modelServer;
  return { baseUrl, model: 'test-model', timeoutMs: 60_000, maxConcurrency: 1, ...overrides };
}

function createTranscriberCall(overrides?) {
  const transcriber = createTranscriber(createConfig(overrides));
  return (signal = OPEN_SIGNAL) => transcriber.transcribeAudio(AUDIO, 'sk', signal);
}

function createLanguageModelCall(overrides?) {
  const languageModel = createLanguageModel(createConfig(overrides));
  return (signal = OPEN_SIGNAL) => languageModel.proposeValues(INPUT, signal);
}

describe('transcriber', () => {
  it("sends the audio with the user's language and a vocabulary prompt", async () => {
    modelServer.setReply(createJsonReply({ text: '' }));

    await createTranscriberCall({ apiKey: 'test-key' })();

    const [{ url, headers, body }] = modelServer.requests;
    const form = await new Response(body, { headers }).formData();
    expect([url, headers.authorization]).toEqual(['/v1/audio/transcriptions', 'Bearer test-key']);
    expect(Object.fromEntries(form)).toMatchObject({
      model: 'test-model',
      language: 'sk',
      prompt: expect.stringContaining('cholecystektómia'),
    });
    expect(form.get('file').name).toBe('audio.m4a');
    expect(Buffer.from(await form.get('file').arrayBuffer())).toEqual(AUDIO.bytes);
  });

  it.each([
    ['whisper.cpp', { text: ' Dnes som\n operoval.\n' }, 'Dnes som operoval.'],
    ['vLLM', { text: 'Dnes.', usage: { type: 'duration', seconds: 2 } }, 'Dnes.'],
    ['silence', { text: '' }, ''],
    ['a hallucination', { text: ' Ďakujem za pozornosť.\n' }, ''],
  ])('reads the reply of %s', async (_name, reply, expected) => {
    modelServer.setReply(createJsonReply(reply));

    expect(await createTranscriberCall()()).toBe(expected);
  });
});

describe('language model', () => {
  it('sends the text as JSON data, and the schema as format and in the prompt', async () => {
    modelServer.setReply(createCompletionReply('{}'));

    await createLanguageModelCall()();

    const [{ url, body }] = modelServer.requests;
    const { messages, response_format: format } = JSON.parse(body);
    expect([url, format.type]).toEqual(['/v1/chat/completions', 'json_schema']);
    expect(format.json_schema.schema.required).toContain('procedure');
    for (const key of format.json_schema.schema.required) {
      expect(messages[0].content).toContain(`"${key}"`);
    }
    expect(JSON.parse(messages[1].content).text).toBe(TEXT);
  });

  it.each([
    ['llama.cpp', { timings: { prompt_n: 9 } }, {}],
    ['vLLM', { prompt_logprobs: null }, { refusal: null, tool_calls: [] }],
    ['Ollama', { system_fingerprint: 'fp_ollama' }, { reasoning: 'The label names it.' }],
  ])('reads the reply of %s', async (_name, replyFields, messageFields) => {
    const values = { procedure: 'Apendektómia', date: null, assistants: [], durationMin: 45 };
    const message = { role: 'assistant', content: JSON.stringify(values), ...messageFields };
    modelServer.setReply(createJsonReply({ choices: [{ message }], ...replyFields }));

    expect(await createLanguageModelCall()()).toEqual(values);
  });

  it.each([null, '', '{"procedure": "Apend', '[]', '{"procedure": 1}'])(
    'fails on the content %j',
    async (content) => {
      modelServer.setReply(createCompletionReply(content));

      await expect(createLanguageModelCall()()).rejects.toThrow(ModelError);
    },
  );
});

describe.each([
  ['transcriber', createTranscriberCall],
  ['language model', createLanguageModelCall],
])('%s failures', (_adapterName, createCall) => {
  it.each([
    ['429', createJsonReply({ error: { message: 'private' } }, 429), 'HTTP status 429'],
    ['500', createRawReply('private', 500), 'HTTP status 500'],
    ['an error with status 200', createJsonReply({ error: 'private' }), 'schema'],
    ['no choices', createJsonReply({ choices: [] }), 'schema'],
    ['malformed JSON', createRawReply('{"text": private'), 'not valid JSON'],
    ['an empty reply', createRawReply(''), 'reply'],
    ['an HTML page', (response) => response.end('<p>private</p>'), 'schema'],
    ['a redirect', (response) => response.writeHead(307, { Location: '/v2' }).end(), 'connection'],
    ['a reset connection', (response) => response.destroy(), 'connection'],
  ])('fails on %s without retrying or quoting the reply', async (_name, reply, expectedReason) => {
    modelServer.setReply(reply);

    const error = await createCall()().catch((reason) => reason);

    expect(error).toBeInstanceOf(ModelError);
    expect(error.message).toContain(expectedReason);
    expect(inspect({ ...error, message: error.message, cause: error.cause })).not.toContain(
      'private',
    );
    expect(modelServer.requests).toHaveLength(1);
  });

  it.each([
    ['headers', () => {}],
    ['body', (response) => response.setHeader('Content-Type', 'application/json').write('{')],
  ])('times out waiting for the %s', async (_name, reply) => {
    modelServer.setReply(reply);

    await expect(createCall({ timeoutMs: 200 })()).rejects.toThrow('timeout after 200 ms');
  });

  it('refuses a call beyond maxConcurrency until an active one ends', async () => {
    const callModel = createCall();
    const controller = new AbortController();
    modelServer.setReply(() => {});
    const activeCall = callModel(controller.signal);
    await vi.waitUntil(() => modelServer.requests.length === 1, { timeout: 60_000 });

    await expect(callModel()).rejects.toThrow('limit of 1 concurrent calls');

    controller.abort();
    await expect(activeCall).rejects.toThrow('request aborted');
    modelServer.setReply(createRawReply('', 429));
    await expect(callModel()).rejects.toThrow('HTTP status 429');
  });
});
