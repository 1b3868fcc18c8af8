import { z } from 'zod';
import { codeSchema, currentPasswordSchema, emailSchema, newPasswordSchema } from './credentials';

/** POST /auth/sign-up. Repeating it mails a new code. */
export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });

/**
 * POST /auth/verify-email and POST /auth/reset-password. The password travels with the code, so
 * only the reader of the mailbox can choose it, whoever requested the code.
 */
export const redeemCodeRequestSchema = signUpRequestSchema.extend({ code: codeSchema });

/** POST /auth/sign-in */
export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

/** POST /auth/request-password-reset */
export const passwordResetRequestSchema = z.object({ email: emailSchema });

/** POST /auth/change-password */
export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

/** POST /auth/refresh, POST /auth/sign-out and POST /auth/delete-account */
export const refreshTokenRequestSchema = z.object({ refreshToken: z.string().min(1).max(2048) });

export const sessionResponseSchema = z.object({
  subject: z.string(),
  email: z.string(),
  accessToken: z.string(),
  /** The lifetime of `accessToken`. */
  expiresInSeconds: z.int(),
  refreshToken: z.string(),
});

export type SessionResponse = z.infer<typeof sessionResponseSchema>;
