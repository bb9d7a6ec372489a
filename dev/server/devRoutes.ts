import { Router, json } from 'express';
import { z } from 'zod';
import { getAccountId, requireAccount } from '@server/auth/authentication';
import {
  calculateExpiry,
  getEntitlement,
  updatePremium,
  type PremiumColumns,
} from '@server/billing/entitlement';
import type { AppDependencies } from '@server/dependencies';
import { ApiError, parseRequest } from '@server/http/errors';
import { isLoopbackHost } from '@server/http/loopback';
import { emailSchema } from '@shared/api';
import { TRIAL_DAY_COUNT } from '@shared/billing';
import type { SmtpSink } from './smtpSink';

const STORE_NAME = 'fake_store';
const SUBSCRIPTION_DAY_COUNT = 30;

const mailboxQuerySchema = z.object({ email: emailSchema });
const entitlementRequestSchema = z.object({
  state: z.enum(['free', 'trial', 'active', 'expired']),
});
type EntitlementState = z.infer<typeof entitlementRequestSchema>['state'];

function getPremiumColumns(state: EntitlementState, now: Date): Partial<PremiumColumns> {
  const trialEndsAt = calculateExpiry(now, TRIAL_DAY_COUNT);
  const renewsAt = calculateExpiry(now, SUBSCRIPTION_DAY_COUNT);
  return {
    free: { premiumSource: null, premiumExpiresAt: null, trialEndsAt: null },
    trial: { premiumSource: 'trial', premiumExpiresAt: trialEndsAt, trialEndsAt },
    active: { premiumSource: STORE_NAME, premiumExpiresAt: renewsAt },
    expired: {
      premiumSource: STORE_NAME,
      premiumExpiresAt: calculateExpiry(now, -1),
      trialEndsAt: calculateExpiry(now, -1 - SUBSCRIPTION_DAY_COUNT),
    },
  }[state];
}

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
    .put('/dev/entitlement', requireAccount(dependencies), json(), async (request, response) => {
      const { state } = parseRequest(entitlementRequestSchema, request.body);
      const accountId = getAccountId(response);
      await updatePremium(database, accountId, getPremiumColumns(state, getNow()));
      response.json(await getEntitlement(database, accountId, getNow()));
    });
}
