import { TokenError, createSigner, createVerifier } from 'fast-jwt';

const TOKEN_LIFETIME_SECONDS = { access: 15 * 60, refresh: 90 * 24 * 60 * 60 };
type TokenType = keyof typeof TOKEN_LIFETIME_SECONDS;
const ALGORITHM = 'HS256';

interface ClaimsByTokenType {
  /** `sub` is the account id. */
  access: { sub: string; sessionId: string };
  /** `parentDigest` identifies the refresh token that was exchanged for this one. */
  refresh: { sub: string; jti: string; sessionId: string; parentDigest: string | null };
}

export interface TokenSigner {
  signToken: <Type extends TokenType>(
    type: Type,
    claims: ClaimsByTokenType[Type],
    now: Date,
  ) => string;
  /**
   * Returns null unless `token` is an authentic token of `type`. An expired token is returned,
   * because its holder must still learn that the account was deleted.
   */
  verifyToken: <Type extends TokenType>(
    type: Type,
    token: string,
    now: Date,
  ) => { claims: ClaimsByTokenType[Type]; isExpired: boolean } | null;
}

export function getTokenExpiry(type: TokenType, now: Date): Date {
  return new Date(now.getTime() + TOKEN_LIFETIME_SECONDS[type] * 1000);
}

function toUnixSeconds(time: Date): number {
  return Math.floor(time.getTime() / 1000);
}

export function createTokenSigner(key: Buffer): TokenSigner {
  const signPayload = createSigner({ key, algorithm: ALGORITHM });
  const verifySignature = createVerifier({ key, algorithms: [ALGORITHM], ignoreExpiration: true });
  return {
    signToken: (type, claims, now) =>
      signPayload({
        ...claims,
        aud: type,
        iat: toUnixSeconds(now),
        exp: toUnixSeconds(getTokenExpiry(type, now)),
      }),
    verifyToken: (type, token, now) => {
      try {
        const claims = verifySignature(token);
        return claims.aud === type ? { claims, isExpired: claims.exp <= toUnixSeconds(now) } : null;
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
