import type { Clock } from '../../../app/ports/clock';
import { ServiceError } from '../../../app/ports/service-error';
import type { StorageProvider } from '../../../app/ports/storage';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../../../core/api/limits';
import type { Mail } from '../../inbox/mail';
import { openJsonTable } from './json-table';
import { generateDigits } from './random-values';

export type SendMail = (mail: Mail) => void;

export type LocalCodes = ReturnType<typeof createLocalCodes>;

const MAX_ATTEMPTS = 5;
const MAIL_SUBJECTS = { verification: 'Confirm your email', reset: 'Reset your password' };

type Purpose = keyof typeof MAIL_SUBJECTS;

interface CodeRow {
  code: string;
  expiresAt: number;
  attemptCount: number;
}

export function createLocalCodes(
  storage: StorageProvider,
  clock: Pick<Clock, 'now'>,
  sendMail: SendMail,
) {
  const table = openJsonTable<CodeRow>(storage, 'codes');
  return {
    sendCode(purpose: Purpose, email: string): void {
      const code = generateDigits(CODE_LENGTH, 10);
      const expiresAt = clock.now() + CODE_LIFETIME_MINUTES * 60_000;
      table.set(`${purpose}/${email}`, { code, expiresAt, attemptCount: 0 });
      const text = `Your Morrow code is ${code}. It works for ${CODE_LIFETIME_MINUTES} minutes.`;
      sendMail({ to: email, subject: MAIL_SUBJECTS[purpose], text });
    },

    sendAlreadyRegistered(email: string): void {
      const text = 'This address already has a Morrow account. Sign in, or reset your password.';
      sendMail({ to: email, subject: 'You already have an account', text });
    },

    redeemCode(purpose: Purpose, email: string, code: string): void {
      const key = `${purpose}/${email}`;
      const row = table.get(key);
      if (!row || row.expiresAt <= clock.now() || row.attemptCount >= MAX_ATTEMPTS) {
        throw new ServiceError('invalid_code');
      }
      if (row.code !== code) {
        table.set(key, { ...row, attemptCount: row.attemptCount + 1 });
        throw new ServiceError('invalid_code');
      }
      table.remove(key);
    },
  };
}
