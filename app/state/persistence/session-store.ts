import { Mutex } from 'async-mutex';
import type { SecretStore } from '../../ports/secret-store';

export interface StoredSession {
  subject: string;
  email: string;
  refreshToken: string;
}

/** A sign-out or deletion that is done on the phone and not yet acknowledged by the server. */
export interface PendingRequest {
  type: 'signOut' | 'deleteAccount';
  subject: string;
  refreshToken: string;
}

interface SessionRecord {
  session: StoredSession | null;
  pendingRequests: PendingRequest[];
}

type Revision = SessionRecord & { revision: number };

export interface SessionStore {
  read(): Promise<SessionRecord>;
  /** Atomic. `getChanges` receives the latest record. */
  update(getChanges: (record: SessionRecord) => Partial<SessionRecord>): Promise<void>;
}

const INITIAL_REVISION: Revision = { revision: 0, session: null, pendingRequests: [] };

// A keychain write is not atomic, so revisions alternate between two entries: a crash can destroy
// only the entry being written, never the latest complete one.
function getEntryName(revision: number): string {
  return `session-${revision % 2}`;
}

export function createSessionStore(secrets: SecretStore): SessionStore {
  const mutex = new Mutex();

  async function readEntry(entryName: string): Promise<Revision> {
    const json = await secrets.get(entryName);
    return json === null ? INITIAL_REVISION : (JSON.parse(json) as Revision);
  }

  async function readLatest(): Promise<Revision> {
    const [even, odd] = await Promise.all([readEntry(getEntryName(0)), readEntry(getEntryName(1))]);
    return even.revision > odd.revision ? even : odd;
  }

  return {
    read: () => mutex.runExclusive(readLatest),
    update: (getChanges) =>
      mutex.runExclusive(async () => {
        const latest = await readLatest();
        const next = { ...latest, ...getChanges(latest), revision: latest.revision + 1 };
        await secrets.set(getEntryName(next.revision), JSON.stringify(next));
        await secrets.remove(getEntryName(latest.revision));
      }),
  };
}
