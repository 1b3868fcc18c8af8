import {
  buildCycleEdits,
  buildFactTable,
  buildFlowEdit,
  buildPregnancyEdit,
  listCycleStartDates,
  toDayRange,
} from '../../test/support/fact-builders';
import { listCycleSpans } from '../cycles/cycle-spans';
import { listFacts } from '../facts/fact-table';
import { createSettingEdit } from '../facts/settings';
import { listDays, toDay } from '../time/day';
import {
  createConfirmPeriodEdits,
  createRejectPeriodEdits,
  createSnoozePeriodEdits,
  createUndoConfirmationEdits,
} from './confirmation-edits';
import { getFlowRole } from './flow-role';
import { derivePeriodConfirmation } from './period-confirmation';
import { createFlowEdits } from './period-edits';

// The period is due on 29 April.
const facts = buildFactTable(buildCycleEdits([28, 28], '2026-04-01'));
const DUE_DAY = toDay('2026-04-29');

function listPendingDelays(table) {
  return listDays({ first: -3, last: 30 }).filter(
    (delayDays) => derivePeriodConfirmation(table, DUE_DAY + delayDays)?.state === 'pending',
  );
}

function confirmPeriod(table, day) {
  return buildFactTable(createConfirmPeriodEdits(table, day), table);
}

function rejectPeriod(table, day) {
  return buildFactTable(createRejectPeriodEdits(table, day), table);
}

function undoConfirmation(table, day) {
  return buildFactTable(createUndoConfirmationEdits(table, day), table);
}

describe('without an answer', () => {
  test('it is pending for 5 days from the predicted date', () => {
    expect(listPendingDelays(facts)).toEqual([0, 1, 2, 3, 4]);
  });

  test.each([5, 200])('it is expired after %d days', (delayDays) => {
    expect(derivePeriodConfirmation(facts, DUE_DAY + delayDays).state).toBe('expired');
  });

  test.each([
    ['a logged period', buildFlowEdit('2026-04-29')],
    ['pregnancy mode', buildPregnancyEdit('2026-04-01')],
    ['a break', createSettingEdit('goal', 'paused')],
  ])('%s resolves it', (_description, edit) => {
    expect(derivePeriodConfirmation(buildFactTable([edit], facts), DUE_DAY)).toBeNull();
  });
});

describe('confirming', () => {
  const confirmedFacts = confirmPeriod(facts, DUE_DAY);

  test('closes the cycle and opens a new one', () => {
    expect(listCycleSpans(confirmedFacts).slice(-2)).toMatchObject([
      { end: DUE_DAY - 1 },
      { start: DUE_DAY, end: null },
    ]);
  });

  test('marks the same confirmation as confirmed', () => {
    const { id } = derivePeriodConfirmation(facts, DUE_DAY);
    expect(derivePeriodConfirmation(confirmedFacts, DUE_DAY)).toMatchObject({
      id,
      state: 'confirmed',
    });
  });

  test('twice and then logging heavy flow gives one entry and one new cycle', () => {
    const twice = confirmPeriod(confirmedFacts, DUE_DAY);
    const logged = buildFactTable(createFlowEdits(twice, DUE_DAY, 'heavy'), twice);
    expect(listFacts(logged, 'flow', toDayRange('2026-04-02', '2026-05-31'))).toMatchObject([
      { value: { flow: 'heavy' } },
    ]);
    expect(listCycleSpans(logged)).toHaveLength(listCycleSpans(facts).length + 1);
  });

  test('from a stale notification changes nothing', () => {
    expect(createConfirmPeriodEdits(confirmedFacts, DUE_DAY + 4)).toEqual([]);
  });

  test('in pregnancy changes nothing', () => {
    expect(
      createConfirmPeriodEdits(buildFactTable([buildPregnancyEdit('2026-04-01')], facts), DUE_DAY),
    ).toEqual([]);
  });

  test('starts a cycle straight after a bleed that was not a period', () => {
    const table = buildFactTable(
      [
        buildFlowEdit('2026-04-28'),
        { kind: 'periodOverride', id: '2026-04-28', value: 'not_period' },
      ],
      facts,
    );
    expect(listCycleStartDates(confirmPeriod(table, DUE_DAY)).at(-1)).toBe('2026-04-29');
  });

  test('can be undone', () => {
    expect(derivePeriodConfirmation(undoConfirmation(confirmedFacts, DUE_DAY), DUE_DAY).state).toBe(
      'pending',
    );
  });
});

describe('confirming on a day with spotting', () => {
  const confirmedFacts = confirmPeriod(
    buildFactTable([buildFlowEdit('2026-04-29', 'spotting')], facts),
    DUE_DAY,
  );

  test('starts a cycle', () => {
    expect(listCycleStartDates(confirmedFacts).at(-1)).toBe('2026-04-29');
  });

  test('can be undone without losing the spotting', () => {
    const undone = undoConfirmation(confirmedFacts, DUE_DAY);
    expect(getFlowRole(undone, DUE_DAY)).toBe('spotting');
  });
});

describe('rejecting', () => {
  const rejectedFacts = rejectPeriod(facts, DUE_DAY);

  test('asks again after 2 days, for another 5', () => {
    expect(listPendingDelays(rejectedFacts)).toEqual([2, 3, 4, 5, 6]);
  });

  test('marks the same confirmation as rejected', () => {
    const { id } = derivePeriodConfirmation(facts, DUE_DAY);
    expect(derivePeriodConfirmation(rejectedFacts, DUE_DAY)).toMatchObject({
      id,
      state: 'rejected',
    });
  });

  test('gives the next confirmation a new id', () => {
    expect(derivePeriodConfirmation(rejectedFacts, DUE_DAY + 2).id).not.toBe(
      derivePeriodConfirmation(facts, DUE_DAY).id,
    );
  });

  test('repeatedly lengthens the interval to a week', () => {
    let table = facts;
    const askedDelays = [];
    for (let delayDays = 0; delayDays <= 30; delayDays++) {
      if (derivePeriodConfirmation(table, DUE_DAY + delayDays).state !== 'pending') continue;
      askedDelays.push(delayDays);
      table = rejectPeriod(table, DUE_DAY + delayDays);
    }
    expect(askedDelays).toEqual([0, 2, 4, 6, 13, 20, 27]);
  });

  test('does not carry into a cycle that is backdated before the rejection', () => {
    const backdated = buildFactTable([buildFlowEdit('2026-04-28')], rejectedFacts);
    expect(derivePeriodConfirmation(backdated, DUE_DAY + 2)).toBeNull();
  });
});

test('snoozing asks again after 7 days', () => {
  expect(listPendingDelays(buildFactTable(createSnoozePeriodEdits(DUE_DAY), facts))).toEqual([
    7, 8, 9, 10, 11,
  ]);
});
