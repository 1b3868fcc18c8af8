// Mail can be read by others, so no message says what the app is for.
import { CODE_LIFETIME_MINUTES } from '../../core/api/limits';
import type { Mail } from './mailer';

const CODE_VALIDITY = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.`;

function composeMail(subject: string, paragraphs: string[]): Mail {
  const closing = "If this wasn't you, you can ignore this email. Nothing has changed.";
  return { subject, text: `${[...paragraphs, closing].join('\n\n')}\n` };
}

export function createVerificationMail(code: string): Mail {
  return composeMail('Your Morrow code', [
    'Welcome to Morrow. Enter this code in the app to create your account:',
    code,
    CODE_VALIDITY,
  ]);
}

export function createPasswordResetMail(code: string): Mail {
  return composeMail('Reset your Morrow password', [
    'Enter this code in the app to choose a new password:',
    code,
    CODE_VALIDITY,
  ]);
}

export function createAlreadyRegisteredMail(): Mail {
  return composeMail('About your Morrow sign-up', [
    'Someone asked to create a Morrow account with this address, which already has one.',
    "If that was you, sign in instead. If you've forgotten your password, you can reset it from the sign-in screen.",
  ]);
}

export function createNotRegisteredMail(): Mail {
  return composeMail('Reset your Morrow password', [
    'Someone asked to reset a Morrow password for this address, but it has no account.',
    'If that was you, try another address that you use, or create an account in the app.',
  ]);
}
