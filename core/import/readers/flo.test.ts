import { previewFile, readFixture } from '../../../test/support/import-files';

const SAMPLE = readFixture('flo.json');

function previewOperationalData(operationalData) {
  return previewFile(JSON.stringify({ operationalData: { cycles: [], ...operationalData } }));
}

test('periods, intensities and events become entries', () => {
  expect(previewFile(SAMPLE).days).toEqual([
    { date: '2025-03-02', flow: 'heavy' },
    { date: '2025-03-03', flow: 'medium', isFlowAssumed: true },
    { date: '2025-03-04', flow: 'light' },
    { date: '2025-03-14', flow: null, cervicalFluid: 'egg_white', ovulationTest: 'positive' },
    { date: '2025-03-15', flow: null, sex: 'unprotected' },
    { date: '2025-03-30', flow: 'medium', isFlowAssumed: true, cycleExclusion: true },
    { date: '2025-03-31', flow: 'medium', isFlowAssumed: true },
  ]);
});

test('predicted periods and deleted or unsupported events are listed', () => {
  expect(previewFile(SAMPLE).skipped).toMatchObject([
    { reason: 'deleted_at_source', dates: ['2025-03-16'] },
    { reason: 'future_date', dates: ['2055-04-27', '2055-04-28'] },
    { reason: 'unsupported', label: 'Disturber: alcohol' },
    { reason: 'unsupported', label: expect.stringContaining('Pregnancy') },
  ]);
});

test('events under operationalData read the same', () => {
  const { operationalData, pointEventsManualData } = JSON.parse(SAMPLE);
  expect(previewOperationalData({ ...operationalData, ...pointEventsManualData })).toEqual(
    previewFile(SAMPLE),
  );
});

test.each(['{"0":', '{"0": 9}'])(
  'the intensity %s is listed and the period is kept',
  (intensity) => {
    const cycles = [{ period_start_date: '2025-03-30', period_intensity: intensity }];
    expect(previewOperationalData({ cycles })).toMatchObject({
      days: [{ date: '2025-03-30', isFlowAssumed: true }],
      skipped: [{ label: 'Period intensity' }],
    });
  },
);

test('an unreadable level does not discard the other levels', () => {
  const cycles = [{ period_start_date: '2025-03-30', period_intensity: '{"0": 3, "1": null}' }];
  expect(previewOperationalData({ cycles }).days).toEqual([{ date: '2025-03-30', flow: 'heavy' }]);
});

test('an empty pregnant field does not discard the period', () => {
  const cycles = [{ period_start_date: '2025-03-30', pregnant: '' }];
  expect(previewOperationalData({ cycles }).days).toHaveLength(1);
});

test('a pregnant cycle in the future adds nothing', () => {
  const cycles = [{ period_start_date: '2055-03-30', pregnant: true }];
  expect(previewOperationalData({ cycles }).days).toEqual([]);
});

test('notes are read', () => {
  const notes = [{ date: '2025-03-30 00:00:00.0', text: 'Tired' }];
  expect(previewOperationalData({ notes })).toMatchObject({
    days: [{ notes: ['Tired'] }],
    skipped: [],
  });
});

test('the records of an unknown list are counted', () => {
  expect(previewOperationalData({ pill_events: [{}, {}] }).skipped).toMatchObject([
    { label: 'Pill events', count: 2 },
  ]);
});
