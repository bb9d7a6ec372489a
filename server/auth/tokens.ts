import { webcrypto } from 'node:crypto';
import { SignJWT, errors, jwtVerify, type JWTPayload } from 'jose';

const TOKEN_LIFETIME_SECONDS = { access: 15 * 60, refresh: 90 * 24 * 60 * 60 };
type TokenType = keyof typeof TOKEN_LIFETIME_SECONDS;
const ALGORITHM = 'HS256';

export type TokenKey = webcrypto.CryptoKey;

interface ClaimsByTokenType {
  /** `sub` is the account id. */
  access: { sub: string };
  /** `parentDigest` identifies the refresh token that was exchanged for this one. */
  refresh: { sub: string; jti: string; sessionId: string; parentDigest: string | null };
}

export function importTokenKey(secret: Buffer): Promise<TokenKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  return webcrypto.subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']);
}

export function getTokenExpiry(type: TokenType, now: Date): Date {
  return new Date(now.getTime() + TOKEN_LIFETIME_SECONDS[type] * 1000);
}

export function signToken<Type extends TokenType>(
  key: TokenKey,
  type: Type,
  claims: ClaimsByTokenType[Type],
  now: Date,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(type)
    .setIssuedAt(now)
    .setExpirationTime(getTokenExpiry(type, now))
    .sign(key);
}

/**
 * Returns null unless `token` is an authentic token of `type`. An expired token is
 * returned, because its holder must still learn that the account was deleted.
 */
export async function verifyToken<Type extends TokenType>(
  key: TokenKey,
  type: Type,
  token: string,
  now: Date,
): Promise<{ claims: ClaimsByTokenType[Type]; isExpired: boolean } | null> {
  type Claims = ClaimsByTokenType[Type] & JWTPayload;
  try {
    const options = { algorithms: [ALGORITHM], audience: type, currentDate: now };
    const { payload } = await jwtVerify<Claims>(token, key, options);
    return { claims: payload, isExpired: false };
  } catch (error) {
    // jose checks the signature and the audience before the expiry.
    if (error instanceof errors.JWTExpired) {
      return { claims: error.payload as Claims, isExpired: true };
    }
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
