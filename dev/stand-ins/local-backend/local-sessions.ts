import type { Session } from '../../../app/ports/auth-provider';
import type { Clock } from '../../../app/ports/clock';
import { ServiceError } from '../../../app/ports/service-error';
import type { StorageProvider } from '../../../app/ports/storage';
import { openJsonTable } from './json-table';
import { generateId } from './random-values';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

export type LocalSessions = ReturnType<typeof createLocalSessions>;

interface SessionRow {
  id: string;
  subject: string;
  email: string;
  /** The number of times that the refresh token has rotated. */
  generation: number;
}

/**
 * Tokens never leave the device, so they are unsigned: `subject.sessionId.expiresAt` for access and
 * `subject.sessionId.generation` for refresh.
 */
export function createLocalSessions(storage: StorageProvider, clock: Pick<Clock, 'now'>) {
  const table = openJsonTable<SessionRow>(storage, 'sessions');
  const deletedSubjects = openJsonTable<true>(storage, 'deleted-subjects');

  function saveSession(row: SessionRow): Session {
    const { id, subject, email, generation } = row;
    table.set(id, row);
    return {
      subject,
      email,
      accessToken: `${subject}.${id}.${clock.now() + ACCESS_TOKEN_LIFETIME_MS}`,
      refreshToken: `${subject}.${id}.${generation}`,
    };
  }

  function parseToken(token: string) {
    const [subject = '', id = '', claim] = token.split('.');
    if (deletedSubjects.get(subject)) throw new ServiceError('account_deleted');
    return { row: table.get(id), claim: Number(claim) };
  }

  /** Returns the session at the token's generation. A token two generations old revokes it. */
  function verifyRefreshToken(refreshToken: string): SessionRow {
    const { row, claim: generation } = parseToken(refreshToken);
    if (row && generation >= row.generation - 1) return { ...row, generation };
    if (row) table.remove(row.id);
    throw new ServiceError('session_revoked');
  }

  function revokeSessions(subject: string, exceptId?: string): void {
    for (const id of table.listKeys()) {
      if (id !== exceptId && table.get(id)?.subject === subject) table.remove(id);
    }
  }

  return {
    verifyRefreshToken,
    revokeSessions,

    createSession: (subject: string, email: string) =>
      saveSession({ id: generateId(), subject, email, generation: 0 }),

    rotateSession(refreshToken: string): Session {
      const row = verifyRefreshToken(refreshToken);
      return saveSession({ ...row, generation: row.generation + 1 });
    },

    revokeSession(refreshToken: string): void {
      const { row } = parseToken(refreshToken);
      if (row) table.remove(row.id);
    },

    verifyAccessToken(accessToken: string): SessionRow {
      const { row, claim: expiresAt } = parseToken(accessToken);
      if (!row || expiresAt <= clock.now()) throw new ServiceError('invalid_access_token');
      return row;
    },

    markDeleted(subject: string): void {
      deletedSubjects.set(subject, true);
      revokeSessions(subject);
    },
  };
}
