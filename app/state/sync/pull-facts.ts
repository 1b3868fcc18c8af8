import { getFactKey, type Fact } from '../../../core/facts/fact';
import { factSchema } from '../../../core/facts/fact-schema';
import { getFact, listAllFacts } from '../../../core/facts/fact-table';
import { isNewerVersion } from '../../../core/facts/merge';
import type { FactPage, PulledFact } from '../../ports/sync-client';
import { assertAccountOpen, type AppThunk, type OpenAccount } from '../app-thunk';
import { storeFacts } from '../facts/store-facts';
import { uploadedTokenChanged } from '../notifications/notifications-slice';
import { sendAuthorized } from '../session/access-token';
import { measureClockOffsetMs } from '../time/server-time';
import { saveMetadata } from './sync-metadata';
import { saveUnsentMarks } from './upload-facts';

/** Pulls every page. Resolves to true when it queued the phone's facts for another upload. */
export function pullFacts(account: OpenAccount): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    const { clock, syncClient } = context.ports;
    let hasRequeued = false;
    let page: FactPage;
    do {
      const { cursor } = getState().sync.metadata;
      const sentAt = clock.now();
      page = await dispatch(
        sendAuthorized(account, (token) => syncClient.pullFacts(token, cursor)),
      );
      const receivedAt = clock.now();
      assertAccountOpen(context, account);

      // Without a cursor from the server's current epoch, no earlier acknowledgement is reliable.
      // Facts that the server still has leave the queue again as their pages arrive.
      if (cursor === null || page.isReset) {
        dispatch(saveUnsentMarks(account, listAllFacts(getState().facts), { isUnsent: true }));
        dispatch(uploadedTokenChanged(null));
        hasRequeued = true;
      }
      const clockOffsetMs = measureClockOffsetMs(page.serverTime, { sentAt, receivedAt });
      dispatch(storePage(account, page, clockOffsetMs));
    } while (page.hasMore);
    return hasRequeued;
  };
}

function storePage(account: OpenAccount, page: FactPage, clockOffsetMs: number): AppThunk {
  return (dispatch, getState) => {
    const { unsupportedFacts, isRestored } = getState().sync.metadata;
    // The app may have been updated since `unsupportedFacts` were pulled.
    const { supported, unsupported } = partitionBySupport([...unsupportedFacts, ...page.facts]);
    dispatch(mergeFacts(account, supported));
    // Last, so that a crash repeats the page instead of skipping it.
    dispatch(
      saveMetadata(account, {
        cursor: page.cursor,
        isRestored: isRestored || !page.hasMore,
        clockOffsetMs,
        entryCount: getState().sync.entryCount,
        unsupportedFacts: unsupported,
      }),
    );
  };
}

/** Of several versions of one key, only the last is returned. */
function partitionBySupport(facts: PulledFact[]) {
  const factsByKey = new Map(facts.map((fact) => [getFactKey(fact), fact]));
  const supported: Fact[] = [];
  const unsupported: PulledFact[] = [];
  for (const fact of factsByKey.values()) {
    if (isSupportedFact(fact)) supported.push(fact);
    else unsupported.push(fact);
  }
  return { supported, unsupported };
}

// The parsed copy is not used, because it omits any field that a newer release has added.
function isSupportedFact(fact: PulledFact): fact is Fact {
  return factSchema.safeParse(fact).success;
}

function mergeFacts(account: OpenAccount, pulledFacts: Fact[]): AppThunk {
  return (dispatch, getState) => {
    const { facts, sync } = getState();
    const acceptedFacts = pulledFacts.filter((pulled) => {
      const unsent = sync.unsentFacts[getFactKey(pulled)];
      // A pulled version equal to the unsent one is accepted, which clears the unsent mark.
      if (unsent) return !isNewerVersion(unsent, pulled);
      return isNewerVersion(pulled, getFact(facts, pulled.kind, pulled.id));
    });
    dispatch(storeFacts(account, acceptedFacts, 'server'));
  };
}
