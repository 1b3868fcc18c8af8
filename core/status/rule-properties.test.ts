import fc from 'fast-check';
import { SEED, selectSize } from '../../test/faults/fault-scale';
import {
  buildFactTable,
  buildFlowEdit,
  buildFlowEdits,
  buildNightEdits,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { listCycleSpans } from '../cycles/cycle-spans';
import { getFactDay } from '../facts/fact';
import { FLOWS, PREGNANCY_OUTCOMES } from '../facts/fact-kinds';
import { factSchema } from '../facts/fact-schema';
import { getValue, listAllFacts } from '../facts/fact-table';
import { createSettingEdit } from '../facts/settings';
import { createDismissalEdits } from '../notices/notice';
import { listNotices } from '../notices/notices';
import {
  createConfirmPeriodEdits,
  createUndoConfirmationEdits,
} from '../periods/confirmation-edits';
import { getFlowRole } from '../periods/flow-role';
import { toDay, toIsoDate } from '../time/day';
import { deriveDailyStatus } from './daily-status';

const FIRST_DAY = toDay('2026-01-01');
const OPTIONS = { seed: SEED, numRuns: selectSize(100, 3000) };

const dayArbitrary = fc.integer({ min: FIRST_DAY, max: FIRST_DAY + 150 });
const dateArbitrary = dayArbitrary.map(toIsoDate);

const bleedArbitrary = fc
  .tuple(
    dayArbitrary,
    fc.nat(12),
    fc.constantFrom(...FLOWS),
    fc.constantFrom(null, null, 'period', 'not_period'),
  )
  .map(([day, extraDays, flow, override]) => [
    ...buildFlowEdits(toIsoDate(day), toIsoDate(day + extraDays), flow),
    { kind: 'periodOverride', id: toIsoDate(day), value: override },
  ]);

const nightsArbitrary = fc
  .tuple(
    dayArbitrary,
    fc.nat(20),
    fc.record({
      deviceId: fc.constantFrom('BR-A', 'BR-A', 'BR-B'),
      validHours: fc.integer({ min: 3, max: 9 }),
      skinTempC: fc.integer({ min: 345, max: 360 }).map((tenths) => tenths / 10),
      hrvMs: fc.option(fc.integer({ min: 20, max: 80 }), { nil: undefined }),
    }),
  )
  .map(([day, extraDays, overrides]) =>
    buildNightEdits(toIsoDate(day), toIsoDate(day + extraDays), overrides),
  );

const pregnancyArbitrary = fc
  .tuple(dayArbitrary, fc.option(fc.nat(80)), fc.constantFrom(...PREGNANCY_OUTCOMES))
  .map(([day, dayCount, outcome]) =>
    buildPregnancyEdit(
      toIsoDate(day),
      dayCount === null ? {} : { endedAt: toIsoDate(day + dayCount), outcome },
    ),
  );

/** One version of each key, as a fact table holds. */
const historyArbitrary = fc
  .tuple(
    fc.array(bleedArbitrary),
    fc.array(nightsArbitrary),
    fc.array(pregnancyArbitrary, { maxLength: 2 }),
  )
  .map((edits) => listAllFacts(buildFactTable(edits.flat(2))));

test('cycles are ordered, never overlap and contain their periods', () => {
  fc.assert(
    fc.property(historyArbitrary, (history) => {
      listCycleSpans(buildFactTable(history)).forEach((span, index, spans) => {
        expect(span.periodEnd).toBeGreaterThanOrEqual(span.start);
        expect(span.periodEnd).toBeLessThanOrEqual(span.end ?? Infinity);
        if (index > 0) expect(spans[index - 1].end ?? Infinity).toBeLessThan(span.start);
      });
    }),
    OPTIONS,
  );
});

test('the status does not depend on the order in which facts arrived', () => {
  fc.assert(
    fc.property(historyArbitrary, dayArbitrary, (history, today) => {
      expect(deriveDailyStatus(buildFactTable([...history].reverse()), today)).toEqual(
        deriveDailyStatus(buildFactTable(history), today),
      );
    }),
    OPTIONS,
  );
});

test('the status of a day does not depend on later nights or flow', () => {
  fc.assert(
    fc.property(historyArbitrary, dayArbitrary, (history, today) => {
      // An override is a correction, which applies to the earlier days of its bleed by design.
      const observations = history.filter((fact) => fact.kind !== 'periodOverride');
      const known = observations.filter((fact) => getFactDay(fact) <= today);
      expect(deriveDailyStatus(buildFactTable(observations), today)).toEqual(
        deriveDailyStatus(buildFactTable(known), today),
      );
    }),
    OPTIONS,
  );
});

test('spotting on an empty day never changes a cycle', () => {
  fc.assert(
    fc.property(historyArbitrary, dateArbitrary, (history, date) => {
      const facts = buildFactTable(history);
      fc.pre(getValue(facts, 'flow', date) === null);
      expect(listCycleSpans(buildFactTable([buildFlowEdit(date, 'spotting')], facts))).toEqual(
        listCycleSpans(facts),
      );
    }),
    OPTIONS,
  );
});

test('an accepted confirmation starts a cycle, and undoing it restores the cycles', () => {
  fc.assert(
    fc.property(historyArbitrary, dayArbitrary, (history, day) => {
      const facts = buildFactTable(history);
      const edits = createConfirmPeriodEdits(facts, day);
      fc.pre(edits.length > 0 && getValue(facts, 'periodOverride', toIsoDate(day)) === null);
      const confirmed = buildFactTable(edits, facts);
      const undone = buildFactTable(createUndoConfirmationEdits(confirmed, day), confirmed);
      expect(getFlowRole(confirmed, day)).toBe('period_start');
      expect(listCycleSpans(undone)).toEqual(listCycleSpans(facts));
    }),
    OPTIONS,
  );
});

test('dismissing a notice writes a valid fact that hides it', () => {
  fc.assert(
    fc.property(historyArbitrary, dayArbitrary, (history, today) => {
      const facts = buildFactTable([...history, createSettingEdit('goal', 'conceive')]);
      for (const notice of listNotices(facts, today)) {
        const dismissal = factSchema.parse({ ...createDismissalEdits(notice)[0], stamp: 1 });
        expect(listNotices(buildFactTable([dismissal], facts), today)).not.toContainEqual(notice);
      }
    }),
    OPTIONS,
  );
});
