import { Router, json } from 'express';
import { getAccountId, requireSession } from '@server/auth/authentication';
import type { AppDependencies } from '@server/dependencies';
import { parseRequest } from '@server/http/errors';
import { aiSettingsSchema, type AiStub } from './aiStub';

export function createAiStubRouter(dependencies: AppDependencies, aiStub: AiStub): Router {
  return Router()
    .get('/dev/ai', (_request, response) => {
      response.json({ isTranscriptSample: aiStub.isTranscriptSample });
    })
    .put('/dev/ai', requireSession(dependencies), json(), (request, response) => {
      aiStub.updateSettings(getAccountId(response), parseRequest(aiSettingsSchema, request.body));
      response.status(204).end();
    });
}
