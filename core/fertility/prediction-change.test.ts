import {
  buildCycle,
  buildNights,
  buildOvulationTest,
  FEVER_NIGHT,
  getDay,
  getOutlook,
  listCycleDays,
  LUTEAL_NIGHT,
} from '../../test/support/cycle-builder';
import { findPredictionChange } from './prediction-change';

describe('findPredictionChange', () => {
  const listChanges = (facts, firstDay, lastDay) =>
    listCycleDays(firstDay, lastDay).flatMap(
      (day) => findPredictionChange(facts, getDay(day)) ?? [],
    );

  test('finds none while nothing is recorded', () => {
    expect(listChanges(buildCycle([], { previousLengths: [30] }), 1, 29)).toEqual([]);
  });

  test('ovulation moves later while no rise comes', () => {
    const [change] = listChanges(buildCycle([buildNights(1, 16)]), 11, 16);
    expect(change).toMatchObject({
      subject: 'ovulation',
      cause: 'no_rise_yet',
      to: change.from + 1,
    });
  });

  test('an early rise is named as the cause', () => {
    const facts = buildCycle([buildNights(1, 10), buildNights(11, 13, LUTEAL_NIGHT)]);
    expect(findPredictionChange(facts, getDay(13)).cause).toBe('rise_seen');
  });

  test('an ovulation test is named as the cause', () => {
    const facts = buildCycle([buildOvulationTest(11)]);
    expect(findPredictionChange(facts, getDay(11))).toMatchObject({
      subject: 'ovulation',
      cause: 'ovulation_test',
    });
  });

  test('a withdrawn confirmation is named as the cause', () => {
    const facts = buildCycle([buildNights(1, 15), buildNights(11, 13, FEVER_NIGHT)]);
    expect(findPredictionChange(facts, getDay(15)).cause).toBe('confirmation_withdrawn');
  });

  test('each move of a late period is reported', () => {
    const facts = buildCycle([]);
    const getPeriodDay = (cycleDay) => getOutlook(facts, cycleDay).nextPeriod.day;
    expect(listChanges(facts, 30, 36)).toEqual(
      listCycleDays(30, 36).map((cycleDay) => ({
        subject: 'period',
        from: getPeriodDay(cycleDay - 1),
        to: getPeriodDay(cycleDay),
        cause: 'period_late',
      })),
    );
  });

  test('a negative test is not named as the cause of an earlier date', () => {
    const nights = [buildNights(1, 10), buildNights(11, 13, LUTEAL_NIGHT)];
    const facts = buildCycle([...nights, buildOvulationTest(13, 'negative')]);
    expect(findPredictionChange(facts, getDay(13)).cause).toBe('rise_seen');
  });
});
