import {
  buildCycle,
  buildNights,
  buildNoisyNights,
  getClosedCycle,
  getDate,
  getDay,
  LUTEAL_NIGHT,
  WARM_NIGHT,
} from '../../test/support/cycle-builder';
import { buildFactTable, buildPregnancyEdit } from '../../test/support/fact-builders';

describe('a closed cycle', () => {
  test('without nights has an unconfirmed estimate, counted back from its end', () => {
    expect(getClosedCycle(buildCycle([], { cycleLength: 28 }))).toMatchObject({
      fertileConfirmed: false,
      fertileStart: getDay(10),
      ovulationEstimate: getDay(15),
      fertileEnd: getDay(16),
    });
  });

  test.each([10, 18, 45, 99, 400])('of %i days has its window inside it', (cycleLength) => {
    const cycle = getClosedCycle(buildCycle([buildNoisyNights(1, 10)], { cycleLength }));
    const days = [
      cycle.start,
      cycle.fertileStart,
      cycle.ovulationEstimate,
      cycle.fertileEnd,
      cycle.end,
    ];
    expect(days).toEqual([...days].sort((left, right) => left - right));
  });

  test('of 99 days is confirmed by a rise near its end, with a window of one week', () => {
    const facts = buildCycle([buildNights(1, 86), buildNights(87, 99, LUTEAL_NIGHT)], {
      cycleLength: 99,
    });
    expect(getClosedCycle(facts)).toMatchObject({
      fertileConfirmed: true,
      fertileStart: getDay(81),
      fertileEnd: getDay(87),
    });
  });

  test('follows a night that is excluded afterwards', () => {
    const facts = buildCycle([buildNights(1, 14), buildNights(15, 28, WARM_NIGHT)], {
      cycleLength: 28,
    });
    expect(getClosedCycle(facts).ovulationEstimate).toBe(getDay(14));
    const edited = buildFactTable(
      [{ kind: 'nightExclusion', id: getDate(15), value: 'travel' }],
      facts,
    );
    expect(getClosedCycle(edited).ovulationEstimate).toBe(getDay(15));
  });

  test('that led to a pregnancy keeps the ovulation that her nights showed', () => {
    const pregnancy = buildPregnancyEdit(getDate(1), { endedAt: getDate(270) });
    const facts = buildCycle([
      buildNoisyNights(1, 15),
      buildNoisyNights(16, 100, LUTEAL_NIGHT),
      pregnancy,
    ]);
    expect(getClosedCycle(facts)).toMatchObject({
      fertileConfirmed: true,
      ovulationEstimate: getDay(15),
    });
  });
});
