import type { Clock } from '../../../app/ports/clock';
import type { StorageProvider } from '../../../app/ports/storage';
import type { SyncClient } from '../../../app/ports/sync-client';
import { PULL_PAGE_SIZE } from '../../../core/api/limits';
import type { Rejection } from '../../../core/api/sync';
import { getFactKey, type Fact } from '../../../core/facts/fact';
import { factSchema } from '../../../core/facts/fact-schema';
import { isNewerVersion } from '../../../core/facts/merge';
import { openJsonTable } from './json-table';
import type { LocalSessions } from './local-sessions';

/** One account's facts, each under the revision at which it last changed. */
export function openFactLog(storage: StorageProvider, subject: string) {
  const factsByRevision = openJsonTable<Fact>(storage, `facts-${subject}`);
  const revisionsByKey = openJsonTable<number>(storage, `keys-${subject}`);
  const latestRevisions = openJsonTable<number>(storage, 'revisions');
  const getLatestRevision = () => latestRevisions.get(subject) ?? 0;

  return {
    mergeFact(fact: Fact): void {
      const storedRevision = String(revisionsByKey.get(getFactKey(fact)) ?? 0);
      if (!isNewerVersion(fact, factsByRevision.get(storedRevision))) return;
      const revision = getLatestRevision() + 1;
      latestRevisions.set(subject, revision);
      factsByRevision.set(String(revision), fact);
      revisionsByKey.set(getFactKey(fact), revision);
      factsByRevision.remove(storedRevision);
    },

    readPage(afterRevision: number) {
      const lastRevision = Math.min(afterRevision + PULL_PAGE_SIZE, getLatestRevision());
      const facts: Fact[] = [];
      for (let revision = afterRevision + 1; revision <= lastRevision; revision += 1) {
        const fact = factsByRevision.get(String(revision));
        if (fact) facts.push(fact);
      }
      return { facts, cursor: String(lastRevision), hasMore: lastRevision < getLatestRevision() };
    },

    clear(): void {
      factsByRevision.clear();
      revisionsByKey.clear();
      latestRevisions.remove(subject);
    },
  };
}

export function createLocalSyncClient(
  storage: StorageProvider,
  sessions: LocalSessions,
  clock: Pick<Clock, 'now'>,
): SyncClient {
  const openAuthorizedLog = (accessToken: string) =>
    openFactLog(storage, sessions.verifyAccessToken(accessToken).subject);

  return {
    async uploadFacts(accessToken, facts) {
      const log = openAuthorizedLog(accessToken);
      const rejections: Rejection[] = [];
      facts.forEach((fact, index) => {
        const { data, error } = factSchema.safeParse(fact);
        if (data) return log.mergeFact(data);
        const field = error.issues[0]?.path.join('.') ?? '';
        rejections.push({ index, code: 'invalid_record', field, message: error.message });
      });
      return rejections;
    },

    async pullFacts(accessToken, cursor) {
      const page = openAuthorizedLog(accessToken).readPage(Number(cursor ?? 0));
      return { ...page, isReset: false, serverTime: clock.now() };
    },

    // With no server there is no push: the Notifier schedules reminders on the device.
    async registerPushToken(accessToken) {
      sessions.verifyAccessToken(accessToken);
    },
  };
}
