import { z } from 'zod';
import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits';

// The app's forms show these messages beside their fields.

const INVALID_EMAIL = 'Enter an email address, like name@example.com.';
const PASSWORD_TOO_LONG = `Use at most ${MAX_PASSWORD_LENGTH} characters.`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL)
  .regex(/@.+\./, INVALID_EMAIL)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: INVALID_EMAIL }));

/** For a password being chosen. The server also refuses common ones, with `common_password`. */
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG);

/** Has no minimum length, so that raising the minimum locks nobody out. */
export const currentPasswordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG);

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);
