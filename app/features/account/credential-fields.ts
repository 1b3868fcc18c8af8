import { CODE_LENGTH, CODE_LIFETIME_MINUTES, MIN_PASSWORD_LENGTH } from '../../../core/api/limits';
import type { TextFieldProps } from '../../ui/TextField';

const NO_AUTOCORRECTION = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD = {
  ...NO_AUTOCORRECTION,
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_FIELD = {
  ...NO_AUTOCORRECTION,
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD = {
  ...CURRENT_PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
} satisfies TextFieldProps;

export const CODE_FIELD = {
  label: 'Code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  hint: `It has ${CODE_LENGTH} digits and works for ${CODE_LIFETIME_MINUTES} minutes.`,
} satisfies TextFieldProps;

/** For a field whose return key moves to the next field. */
export const NEXT_FIELD_KEY = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
