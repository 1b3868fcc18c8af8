import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { z } from 'zod';
import type { AuthProvider } from '../../../app/ports/auth-provider';
import { ServiceError } from '../../../app/ports/service-error';
import type { StorageProvider } from '../../../app/ports/storage';
import {
  changePasswordRequestSchema,
  redeemCodeRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '../../../core/api/auth';
import { emailSchema } from '../../../core/api/credentials';
import { openJsonTable } from './json-table';
import type { LocalCodes } from './local-codes';
import type { LocalSessions } from './local-sessions';
import { openFactLog } from './local-sync-client';
import { generateId } from './random-values';

interface AccountRow {
  subject: string;
  passwordHash: string;
}

function parseRequest<Request>(schema: z.ZodType<Request>, request: unknown): Request {
  const result = schema.safeParse(request);
  if (!result.success) throw new ServiceError('invalid_request');
  return result.data;
}

// Keeps a typed password out of localStorage. It is not a password hash fit for a server.
function hashPassword(subject: string, password: string): string {
  return bytesToHex(sha256(utf8ToBytes(subject + password)));
}

export function createLocalAuthProvider(
  storage: StorageProvider,
  sessions: LocalSessions,
  codes: LocalCodes,
): AuthProvider {
  const accounts = openJsonTable<AccountRow>(storage, 'accounts');

  function saveAccount(subject: string, email: string, password: string): void {
    accounts.set(email, { subject, passwordHash: hashPassword(subject, password) });
  }

  function verifyPassword(email: string, password: string): AccountRow {
    const account = accounts.get(email);
    if (!account || account.passwordHash !== hashPassword(account.subject, password)) {
      throw new ServiceError('invalid_credentials');
    }
    return account;
  }

  return {
    async signUp(credentials) {
      const { email } = parseRequest(signUpRequestSchema, credentials);
      if (accounts.get(email)) codes.sendAlreadyRegistered(email);
      else codes.sendCode('verification', email);
    },

    async verifyEmail(redemption) {
      const { email, code, password } = parseRequest(redeemCodeRequestSchema, redemption);
      codes.redeemCode('verification', email, code);
      const subject = generateId();
      saveAccount(subject, email, password);
      return sessions.createSession(subject, email);
    },

    async signIn(credentials) {
      const { email, password } = parseRequest(signInRequestSchema, credentials);
      return sessions.createSession(verifyPassword(email, password).subject, email);
    },

    refresh: async (refreshToken) => sessions.rotateSession(refreshToken),

    signOut: async (refreshToken) => sessions.revokeSession(refreshToken),

    async requestPasswordReset(typedEmail) {
      const email = parseRequest(emailSchema, typedEmail);
      if (accounts.get(email)) codes.sendCode('reset', email);
    },

    async resetPassword(redemption) {
      const { email, code, password } = parseRequest(redeemCodeRequestSchema, redemption);
      codes.redeemCode('reset', email, code);
      const subject = accounts.get(email)?.subject;
      if (!subject) throw new ServiceError('invalid_code');
      saveAccount(subject, email, password);
      sessions.revokeSessions(subject);
      return sessions.createSession(subject, email);
    },

    async changePassword(accessToken, change) {
      const { id, subject, email } = sessions.verifyAccessToken(accessToken);
      const { currentPassword, newPassword } = parseRequest(changePasswordRequestSchema, change);
      verifyPassword(email, currentPassword);
      saveAccount(subject, email, newPassword);
      sessions.revokeSessions(subject, id);
    },

    async deleteAccount(refreshToken) {
      const { subject, email } = sessions.verifyRefreshToken(refreshToken);
      openFactLog(storage, subject).clear();
      accounts.remove(email);
      sessions.markDeleted(subject);
    },
  };
}
