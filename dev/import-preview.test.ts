import { spawnSync } from 'node:child_process';
import { getFixturePath } from '../test/support/import-files';

function runPreview(...options) {
  const commandArguments = ['dev/import-preview.ts', getFixturePath('ambiguous.csv'), ...options];
  return spawnSync(process.execPath, ['--import', 'tsx', ...commandArguments], {
    encoding: 'utf8',
  });
}

test('ambiguous dates exit non-zero with the cause on standard error', () => {
  expect(runPreview()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/day and month is ambiguous.*--date-order/),
  });
});

test('--date-order resolves ambiguous dates', () => {
  expect(JSON.parse(runPreview('--date-order', 'day-first').stdout)).toEqual({
    source: 'spreadsheet',
    days: [{ date: '2025-04-03', flow: 'heavy' }],
    skipped: [],
  });
});
