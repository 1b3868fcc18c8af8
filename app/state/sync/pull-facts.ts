import { getFactKey } from '../../../core/facts/fact';
import { getFact, listAllFacts } from '../../../core/facts/fact-table';
import { isNewerVersion } from '../../../core/facts/merge';
import type { FactPage } from '../../ports/sync-client';
import { assertAccountOpen, type AppThunk, type OpenAccount } from '../app-thunk';
import { storeFacts } from '../facts/store-facts';
import { uploadedTokenChanged } from '../notifications/notifications-slice';
import { sendAuthorized } from '../session/access-token';
import { saveMetadata } from './sync-metadata';
import { saveUnsentMarks } from './upload-facts';

/** Pulls every page. Resolves to true when it queued the phone's facts for another upload. */
export function pullFacts(account: OpenAccount): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, context) => {
    let hasRequeued = false;
    let page: FactPage;
    do {
      const { cursor } = getState().sync.metadata;
      page = await dispatch(
        sendAuthorized(account, (token) => context.ports.syncClient.pullFacts(token, cursor)),
      );
      assertAccountOpen(context, account);

      // Without a cursor from the server's current epoch, no earlier acknowledgement is reliable.
      // Facts that the server still has leave the queue again as their pages arrive.
      if (cursor === null || page.isReset) {
        dispatch(saveUnsentMarks(account, listAllFacts(getState().facts), { isUnsent: true }));
        dispatch(uploadedTokenChanged(null));
        hasRequeued = true;
      }
      dispatch(mergePage(account, page));
      // Last, so that a crash repeats the page instead of skipping it.
      dispatch(saveCursor(account, page));
    } while (page.hasMore);
    return hasRequeued;
  };
}

function mergePage(account: OpenAccount, page: FactPage): AppThunk {
  return (dispatch, getState) => {
    const { facts, sync } = getState();
    const acceptedFacts = page.facts.filter((pulled) => {
      const unsent = sync.unsentFacts[getFactKey(pulled)];
      // A pulled version equal to the unsent one is accepted, which clears the unsent mark.
      if (unsent) return !isNewerVersion(unsent, pulled);
      return isNewerVersion(pulled, getFact(facts, pulled.kind, pulled.id));
    });
    dispatch(storeFacts(account, acceptedFacts, 'server'));
  };
}

function saveCursor(account: OpenAccount, page: FactPage): AppThunk {
  return (dispatch, getState, { ports }) => {
    const { metadata, entryCount } = getState().sync;
    dispatch(
      saveMetadata(account, {
        cursor: page.cursor,
        isRestored: metadata.isRestored || !page.hasMore,
        clockOffsetMs: page.serverTime - ports.clock.now(),
        entryCount,
      }),
    );
  };
}
