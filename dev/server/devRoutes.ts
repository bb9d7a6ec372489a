import { Router, json } from 'express';
import { z } from 'zod';
import { getAccountId, requireSession } from '@server/auth/authentication';
import { getEntitlement } from '@server/billing/entitlement';
import type { AppDependencies } from '@server/dependencies';
import { ApiError, parseRequest } from '@server/http/errors';
import { isLoopbackHost } from '@server/http/loopback';
import { emailSchema } from '@shared/api';
import { ENTITLEMENT_STATES, setEntitlementState } from './devEntitlement';
import type { SmtpSink } from './smtpSink';

const mailboxQuerySchema = z.object({ email: emailSchema });
const entitlementRequestSchema = z.object({ state: z.enum(ENTITLEMENT_STATES) });

export function createDevRouter(dependencies: AppDependencies, smtpSink: SmtpSink): Router {
  const { database, getNow } = dependencies;
  return Router()
    .get('/dev/mailbox', (request, response) => {
      // The Host header is checked too, against DNS rebinding.
      if (![request.socket.remoteAddress ?? '', request.hostname].every(isLoopbackHost)) {
        throw new ApiError('not_found', 'The mailbox is served to loopback clients only.');
      }
      const message = smtpSink.findMessage(parseRequest(mailboxQuerySchema, request.query).email);
      if (!message) throw new ApiError('not_found', 'The mailbox has no message for this email.');
      response.json({ code: message.code });
    })
    .put('/dev/entitlement', requireSession(dependencies), json(), async (request, response) => {
      const { state } = parseRequest(entitlementRequestSchema, request.body);
      const accountId = getAccountId(response);
      await setEntitlementState(dependencies, accountId, state);
      response.json(await getEntitlement(database, accountId, getNow()));
    });
}
