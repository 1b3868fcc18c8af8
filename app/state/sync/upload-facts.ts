import type { Fact } from '../../../core/facts/fact';
import { getFact } from '../../../core/facts/fact-table';
import { assertAccountOpen, type AppThunk, type OpenAccount } from '../app-thunk';
import { writeFactEntries } from '../persistence/fact-entries';
import { sendAuthorized } from '../session/access-token';
import { unsentMarksStored, uploadFinished, type RejectedFact } from './sync-slice';

/** About 45 kB of nights, which a slow mobile connection sends within the request timeout. */
const BATCH_SIZE = 100;

/** A rejected fact stays in the queue for the next sync, and does not block the others. */
export function uploadUnsentFacts(account: OpenAccount): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    assertAccountOpen(context, account);
    const queue = sortTimeZoneFirst(Object.values(getState().sync.unsentFacts));
    const rejectedFacts: RejectedFact[] = [];
    for (let offset = 0; offset < queue.length; offset += BATCH_SIZE) {
      const batch = queue.slice(offset, offset + BATCH_SIZE);
      const rejections = await dispatch(
        sendAuthorized(account, (token) => context.ports.syncClient.uploadFacts(token, batch)),
      );
      assertAccountOpen(context, account);

      const sentFacts: Fact[] = [];
      batch.forEach((fact, index) => {
        const rejection = rejections.find((candidate) => candidate.index === index);
        // A version saved during the request has not been sent, and keeps its mark.
        const isLatestVersion = getFact(getState().facts, fact.kind, fact.id) === fact;
        if (rejection) rejectedFacts.push({ ...rejection, fact });
        else if (isLatestVersion) sentFacts.push(fact);
      });
      dispatch(saveUnsentMarks(account, sentFacts, { isUnsent: false }));
    }
    dispatch(uploadFinished(rejectedFacts));
  };
}

/** Each of `facts` must be the stored version of its key. */
export function saveUnsentMarks(
  account: OpenAccount,
  facts: Fact[],
  { isUnsent }: { isUnsent: boolean },
): AppThunk {
  return (dispatch) => {
    if (facts.length === 0) return;
    const entries = facts.map((fact) => ({ fact, isUnsent }));
    writeFactEntries(account.store, entries);
    dispatch(unsentMarksStored(entries));
  };
}

// The server decides whether a date is in the future by the zone that it has stored.
function sortTimeZoneFirst(facts: Fact[]): Fact[] {
  return [
    ...facts.filter(({ kind }) => kind === 'timeZone'),
    ...facts.filter(({ kind }) => kind !== 'timeZone'),
  ];
}
