import { expect } from '@playwright/test';
import { toDay } from '../../core/time/day';
import { pinchByScale, swipeLeft, swipeRight } from '../../dev/driver/gestures';
import { countLineSegments, readPlottedPoints } from './chart-reader';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';

/** The first and last dates of the scenario's closed cycles, latest first. */
const CLOSED_CYCLES = [
  ['2026-04-05', '2026-05-02'],
  ['2026-03-05', '2026-04-04'],
  ['2026-02-07', '2026-03-04'],
];
const OPEN_CYCLE = ['2026-05-03', '2026-05-12'];

async function listStoredPoints(phone, [firstDate, lastDate], measurement = 'skinTempC') {
  const nights = (await phone.listFacts('night')).map(({ value }) => value);
  return nights
    .filter(({ nightDate }) => nightDate >= firstDate && nightDate <= lastDate)
    .map((night) => [toDay(night.nightDate) - toDay(firstDate) + 1, night[measurement]]);
}

async function expectPlottedCycle(phone, cycle, seriesKey = 'primary-0') {
  await expect
    .poll(() => readPlottedPoints(phone, seriesKey))
    .toEqual(await listStoredPoints(phone, cycle));
}

test('Charts ask for a second night', async ({ phone }) => {
  await phone.loadScenario(buildSteadyScenario({ cycleDay: 1 }));
  await phone.openTab('Charts');

  await expect(phone.getHeading('Charts need two nights')).toBeVisible();
});

test('each swipe moves one cycle through more than a year of cycles', async ({ phone }) => {
  const closedCycleLengths = Array.from({ length: 14 }, (_, index) => 24 + index);
  await phone.loadScenario(buildSteadyScenario({ closedCycleLengths, cycleDay: 10 }));
  await phone.openTab('Charts');

  for (const length of closedCycleLengths.toReversed()) {
    await swipeRight(phone.chart);
    await expect(phone.getHeading(`${length}-day cycle`)).toBeVisible();
  }
});

test('a tile on Today opens Charts with its chip scrolled into view', async ({ phone }) => {
  await phone.loadScenario(buildSteadyScenario({ closedCycleLengths: [28], cycleDay: 10 }));

  await phone.tapButton(/^Stress/);

  await expect(
    phone.screen.getByRole('radio', { name: /^Stress/, checked: true }),
  ).toBeInViewport();
});

test.describe('with three closed cycles', () => {
  test.beforeEach(async ({ phone }) => {
    // A little noise makes every cycle's values different.
    await phone.loadScenario(
      buildSteadyScenario({ closedCycleLengths: [26, 31, 28], cycleDay: 10, noiseScale: 0.25 }),
    );
    await phone.openTab('Charts');
  });

  test('Charts navigation: each swipe plots the adjacent cycle', async ({ phone }) => {
    await expectPlottedCycle(phone, OPEN_CYCLE);

    for (const cycle of CLOSED_CYCLES) {
      await swipeRight(phone.chart);
      await expectPlottedCycle(phone, cycle);
    }

    await swipeLeft(phone.chart);
    await expectPlottedCycle(phone, CLOSED_CYCLES[1]);
  });

  test('Charts navigation: the overlay aligns three cycles on cycle days', async ({ phone }) => {
    await phone.chooseOption('3 cycles');
    await swipeRight(phone.chart);

    await expectPlottedCycle(phone, CLOSED_CYCLES[0]);
    await expectPlottedCycle(phone, CLOSED_CYCLES[1], 'comparison-2');
    await expectPlottedCycle(phone, CLOSED_CYCLES[2], 'comparison-3');
  });

  test('a pinch zooms in and out without changing the cycle', async ({ phone }) => {
    await phone.tapButton('Previous cycle');

    await pinchByScale(phone.chart, 2);
    await expect.poll(() => readPlottedPoints(phone)).toHaveLength(14);

    await pinchByScale(phone.chart, 0.4);
    await expectPlottedCycle(phone, CLOSED_CYCLES[0]);
  });

  test('the zoom buttons halve and double the visible days', async ({ phone }) => {
    const points = await listStoredPoints(phone, CLOSED_CYCLES[0]);
    await phone.tapButton('Previous cycle');

    await phone.tapButton('Zoom in');
    await expect.poll(() => readPlottedPoints(phone)).toEqual(points.slice(14));

    await phone.tapButton('Zoom out');
    await expect.poll(() => readPlottedPoints(phone)).toEqual(points);
  });

  test('a swipe on a zoomed chart pans within the cycle', async ({ phone }) => {
    const points = await listStoredPoints(phone, CLOSED_CYCLES[0]);
    await phone.tapButton('Previous cycle');
    await phone.tapButton('Zoom in');

    await swipeRight(phone.chart);
    await swipeRight(phone.chart);

    await expect.poll(() => readPlottedPoints(phone)).toEqual(points.slice(0, 14));
  });

  test('a tap reads out the night, and the read-out opens its day', async ({ phone }) => {
    const [, temperature] = (await listStoredPoints(phone, OPEN_CYCLE))[3];

    await phone.chart.getByTestId('line-dot.primary-0.3').tap();
    await phone.tapButton(`${temperature.toFixed(2)} °C Day 4 · Wed 6 May`);

    await expect(phone.getHeading('Wed 6 May')).toBeVisible();
  });

  test('a night marked as illness breaks the line', async ({ phone }) => {
    await phone.openTab('Calendar');
    await phone.tapButton(/^Friday 8 May/);
    await phone.screen.getByRole('checkbox', { name: 'Illness' }).click();
    await phone.tapButton('Back');
    await phone.openTab('Charts');

    await expect.poll(() => countLineSegments(phone)).toBe(2);
  });

  test('the picker changes the plotted parameter and its insight', async ({ phone }) => {
    await phone.chooseOption('Resting pulse');

    await expect
      .poll(() => readPlottedPoints(phone))
      .toEqual(await listStoredPoints(phone, OPEN_CYCLE, 'pulseBpm'));
    await expect(
      phone.getText(/^Your resting pulse is about [\d.]+ bpm higher after ovulation/),
    ).toBeVisible();
  });

  test('the spoken summary of six months names every period', async ({ phone }) => {
    await phone.chooseOption('6 months');

    await expect(phone.chart).toHaveAccessibleName(
      /Period: 7 Feb.*Period: 5 Mar.*Period: 5 Apr.*Period: 3 May/,
    );
  });

  test('temperatures are plotted in °F once she chooses it', async ({ phone }) => {
    const points = await listStoredPoints(phone, OPEN_CYCLE);
    await phone.openTab('Settings');
    await phone.chooseOption(/°F/);
    await phone.openTab('Charts');

    await expect
      .poll(() => readPlottedPoints(phone))
      .toEqual(points.map(([cycleDay, celsius]) => [cycleDay, expect.closeTo(celsius * 1.8 + 32)]));
  });
});
