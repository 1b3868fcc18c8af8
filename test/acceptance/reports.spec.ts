import { expect } from '@playwright/test';
import { readCsv, readPdf } from '../support/report-readers';
import { test } from './fixtures';
import { buildSteadyScenario } from './steady-scenario';

/** The closed cycle runs from 5 April to 2 May 2026. */
const ONE_CLOSED_CYCLE = buildSteadyScenario({ closedCycleLengths: [28], cycleDay: 10 });

const MEASUREMENTS_BY_HEADER = {
  'Skin temperature (°C)': 'skinTempC',
  'Resting pulse (bpm)': 'pulseBpm',
  'Heart rate variability (ms)': 'hrvMs',
  'Breathing rate (breaths/min)': 'breathingRpm',
  'Total sleep (min)': 'sleepMinutes',
  'Movement (index)': 'movementIndex',
  'Heat loss (index)': 'heatLossIndex',
  'Perfusion (index)': 'perfusionIndex',
  'Bio impedance (ohm)': 'bioImpedanceOhm',
};

async function openCycleReport(phone) {
  await phone.loadScenario(ONE_CLOSED_CYCLE);
  await phone.openTab('History');
  await phone.tapButton(/^28 days/);
}

async function exportFile(phone, buttonLabel) {
  await phone.tapButton(buttonLabel);
  return phone.saveSharedFile();
}

test('History is empty until the first cycle closes', async ({ phone }) => {
  await phone.loadScenario(buildSteadyScenario({ cycleDay: 20 }));
  await phone.openTab('History');
  await expect(phone.getHeading('No finished cycles yet')).toBeVisible();
});

test('History scrolls to the oldest of 14 cycles', async ({ phone }) => {
  const closedCycleLengths = Array.from({ length: 14 }, (_, index) => 24 + index);
  await phone.loadScenario(buildSteadyScenario({ closedCycleLengths, cycleDay: 10 }));
  await phone.openTab('History');

  for (const length of closedCycleLengths.toReversed()) {
    await phone.getButton(new RegExp(`^${length} days`)).scrollIntoViewIfNeeded();
  }

  await expect(phone.getButton(/^24 days/)).toBeInViewport();
});

test('Report export: the CSV of a closed cycle reaches the share sheet with all nine parameters of every night', async ({
  phone,
}) => {
  await openCycleReport(phone);
  const rows = readCsv(await exportFile(phone, 'Export CSV'));

  const nights = (await phone.listFacts('night'))
    .map(({ value }) => value)
    .filter(({ nightDate }) => nightDate <= '2026-05-02');
  expect(rows).toHaveLength(28);
  expect(rows.map((row) => row.Date)).toEqual(nights.map(({ nightDate }) => nightDate));
  for (const [header, measurement] of Object.entries(MEASUREMENTS_BY_HEADER)) {
    expect(rows.map((row) => Number(row[header]))).toEqual(
      nights.map((night) => night[measurement]),
    );
  }
});

test('a PDF is made in airplane mode', async ({ phone }) => {
  await openCycleReport(phone);
  await phone.setCondition('Airplane mode', true);
  const { pages } = await readPdf(await exportFile(phone, 'Export PDF'));
  expect(pages[0].text).toMatch(/Cycle report.*Length 28 days.*not contraception/);
});

test('only an export that was shared is recorded', async ({ phone }) => {
  await openCycleReport(phone);
  await phone.tapButton('Export PDF');
  await phone.tapDialogButton('Cancel');
  await exportFile(phone, 'Export CSV');
  await expect
    .poll(() => phone.listFacts('reportExport'))
    .toMatchObject([{ value: { cycleStartDate: '2026-04-05', format: 'csv' } }]);
});

test('a failed export says so and can be retried', async ({ phone }) => {
  await openCycleReport(phone);
  await phone.page.route(/NotoSans/, (route) => route.abort(), { times: 1 });
  await phone.tapButton('Export PDF');
  await expect(phone.getText('The file couldn’t be made')).toBeVisible();

  await exportFile(phone, 'Export PDF');
  await expect(phone.getText('The file couldn’t be made')).toBeHidden();
});

test('a cycle of twice her usual length is questioned, and can be left out of her averages', async ({
  phone,
}) => {
  await phone.loadScenario(
    buildSteadyScenario({ closedCycleLengths: [28, 28, 56, 28, 28, 28], cycleDay: 10 }),
  );
  await phone.openTab('History');
  await expect(phone.getText('28–56 in 6 cycles')).toBeVisible();
  await expect(phone.getText('Did a period go unlogged?')).toBeVisible();

  await phone.tapButton('Leave out of averages');
  await expect(phone.getButton(/^56 days.*Left out of averages/)).toBeVisible();
  await expect(phone.getText(/28–56 in 6 cycles|Did a period go unlogged/)).toHaveCount(0);
});

test('a summary has her notes only after she includes them', async ({ phone }) => {
  await phone.loadScenario('six-months');
  await phone.openTab('History');
  await phone.tapButton('Summary for your clinician');
  await phone.chooseOption(/^Last 3 cycles/);
  const { text } = await readPdf(await exportFile(phone, 'Export PDF'));
  expect(text).toContain('Summary of 3 cycles');
  expect(text).not.toMatch(/Notes:|Sex:/);

  await phone.getSwitch('Include my notes').check();
  const withNotes = await readPdf(await exportFile(phone, 'Export PDF'));
  expect(withNotes.text).toContain('Notes:');
  expect(withNotes.text).not.toContain('Sex:');
});

test('while pregnant she reaches her past cycles, and the summary is by week', async ({
  phone,
}) => {
  await phone.loadScenario('pregnant');
  await phone.openTab('Pregnancy');
  await phone.tapButton('Past cycles');
  await expect(phone.getButton(/^(\d+ days|Current cycle)/)).toHaveCount(3);

  await phone.tapButton('Summary for your clinician');
  const { text } = await readPdf(await exportFile(phone, 'Export PDF'));
  expect(text).toMatch(/Pregnancy summary.*17w 3d.*Week by week/s);
});
