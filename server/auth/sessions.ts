import { randomUUID } from 'node:crypto';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { createAuthenticationError, findOrCreateAccount } from '@server/account/accounts';
import { decryptAccountState, toUser } from '@server/account/accountState';
import { createAccountCipher } from '@server/crypto/accountCipher';
import type { Queryable } from '@server/db/database';
import { sessions } from '@server/db/schema';
import type { AppDependencies } from '@server/dependencies';
import { ApiError } from '@server/http/errors';
import type { SignInReply, TokenPair } from '@shared/api';
import { getTokenExpiry } from './tokens';

const DIGEST_SCOPE = 'refresh-token';

export interface SessionKey {
  accountId: string;
  sessionId: string;
}

function matchSession(accountId: string, sessionId: string): SQL | undefined {
  return and(eq(sessions.accountId, accountId), eq(sessions.id, sessionId));
}

/** Returns the 401 error for an authentic token whose session has no row. */
export function createRevocationError(database: Queryable, accountId: string): Promise<ApiError> {
  return createAuthenticationError(database, accountId, 'The session was revoked.');
}

/** Checks the signature and the expiry, but not whether the session still exists. */
export async function verifyAccessToken(
  { database, tokenSigner, getNow }: AppDependencies,
  accessToken: string,
): Promise<SessionKey> {
  const token = tokenSigner.verifyToken('access', accessToken, getNow());
  if (!token) throw new ApiError('unauthorized', 'The bearer token is missing or invalid.');
  const { sub: accountId, sessionId } = token.claims;
  if (token.isExpired) {
    throw await createAuthenticationError(database, accountId, 'The access token has expired.');
  }
  return { accountId, sessionId };
}

export async function assertSessionExists(
  database: Queryable,
  { accountId, sessionId }: SessionKey,
): Promise<void> {
  const sessionCount = await database.$count(sessions, matchSession(accountId, sessionId));
  if (sessionCount === 0) throw await createRevocationError(database, accountId);
}

function issueTokens(
  { tokenSigner, getNow }: AppDependencies,
  accountId: string,
  sessionId: string,
  parentDigest: string | null,
): TokenPair {
  const accessClaims = { sub: accountId, sessionId };
  const refreshClaims = { ...accessClaims, jti: randomUUID(), parentDigest };
  return {
    accessToken: tokenSigner.signToken('access', accessClaims, getNow()),
    refreshToken: tokenSigner.signToken('refresh', refreshClaims, getNow()),
  };
}

/** Signs in the verified owner of `email`, creating the account on the first sign-in. */
export async function createSession(
  dependencies: AppDependencies,
  email: string,
): Promise<SignInReply> {
  const { database, keyring, getNow } = dependencies;
  const account = await findOrCreateAccount(dependencies, email, getNow());
  const state = decryptAccountState(createAccountCipher(keyring.masterKeys, account), account);
  const sessionId = randomUUID();
  const tokens = issueTokens(dependencies, account.id, sessionId, null);
  await database.insert(sessions).values({
    accountId: account.id,
    id: sessionId,
    tokenDigest: keyring.createDigest(DIGEST_SCOPE, tokens.refreshToken),
    expiresAt: getTokenExpiry('refresh', getNow()),
  });
  return { ...tokens, user: toUser(account, state) };
}

/**
 * Accepts the token used last (its reply was lost) and any of its successors, which then becomes
 * the token used last. Every other token of the session is a reuse and revokes the session.
 */
export async function refreshSession(
  dependencies: AppDependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const { database, keyring, tokenSigner, getNow } = dependencies;
  const token = tokenSigner.verifyToken('refresh', refreshToken, getNow());
  if (!token) throw new ApiError('unauthorized', 'The refresh token is invalid.');
  const { sub: accountId, sessionId, parentDigest } = token.claims;
  if (token.isExpired) {
    throw await createAuthenticationError(database, accountId, 'The refresh token has expired.');
  }

  const tokenDigest = keyring.createDigest(DIGEST_SCOPE, refreshToken);
  const validDigests = [tokenDigest, ...(parentDigest ? [Buffer.from(parentDigest, 'hex')] : [])];
  const { rowCount } = await database
    .update(sessions)
    .set({ tokenDigest, expiresAt: getTokenExpiry('refresh', getNow()) })
    .where(and(matchSession(accountId, sessionId), inArray(sessions.tokenDigest, validDigests)));
  if (rowCount === 0) {
    await database.delete(sessions).where(matchSession(accountId, sessionId));
    throw await createRevocationError(database, accountId);
  }
  return issueTokens(dependencies, accountId, sessionId, tokenDigest.toString('hex'));
}

/** Does nothing when `refreshToken` belongs to no session, so that a logout can be repeated. */
export async function revokeSession(
  { database, tokenSigner, getNow }: AppDependencies,
  refreshToken: string,
): Promise<void> {
  const token = tokenSigner.verifyToken('refresh', refreshToken, getNow());
  if (!token) return;
  await database.delete(sessions).where(matchSession(token.claims.sub, token.claims.sessionId));
}
