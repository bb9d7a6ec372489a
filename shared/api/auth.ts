import { z } from 'zod';
import { localeSchema, userSchema } from '@shared/profile';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'invalid_email')
  .pipe(z.email('invalid_email'));

export const startSignInRequestSchema = z.object({
  email: emailSchema,
  locale: localeSchema.optional(),
});

export const verifySignInRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`)),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(2048) });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const signInReplySchema = tokenPairSchema.extend({ user: userSchema });
export type SignInReply = z.infer<typeof signInReplySchema>;
