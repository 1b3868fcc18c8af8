import { expect } from '@playwright/test';
import { completeOnboarding, pairBracelet, signUp } from '../../dev/driver/account-steps';
import { chooseFile, importFile, openImport } from '../../dev/driver/import-steps';
import { readFixture } from '../support/import-files';
import { test } from './fixtures';

let ownFlow;

test.beforeEach(async ({ phone }) => {
  await phone.loadScenario('window-opening');
  ownFlow = await phone.listFacts('flow');
});

async function exportData(phone) {
  await phone.openTab('Settings');
  await phone.tapButton('Export your data');
  await phone.tapButton('Export everything');
  return String(await phone.saveSharedFile());
}

test('a preview shows the periods and skipped entries, and saves nothing', async ({ phone }) => {
  await openImport(phone);

  await chooseFile(phone, readFixture('flo.json'));

  await expect(phone.getText('2–4 Mar 2025')).toBeVisible();
  await expect(phone.getHeading('The date is in the future')).toBeVisible();
  expect(await phone.listFacts('flow')).toEqual(ownFlow);
});

test.describe('after an import', () => {
  test.beforeEach(async ({ phone }) => {
    await openImport(phone);
    await chooseFile(phone, readFixture('flo.json'));
    await phone.tapButton('Import');
    await phone.tapButton('Undo or import more');
    expect(await phone.listFacts('flow')).toHaveLength(ownFlow.length + 5);
  });

  test('the same file adds nothing', async ({ phone }) => {
    await chooseFile(phone, readFixture('flo.json'));

    await expect(phone.getHeading('Nothing new to add')).toBeVisible();
  });

  test('undo restores her own entries', async ({ phone }) => {
    await phone.tapButton(/^Flo/);
    await phone.tapDialogButton('Undo import');

    await expect(phone.getHeading('Past imports')).toBeHidden();
    await expect.poll(() => phone.listFacts('flow')).toEqual(ownFlow);
  });
});

test('the app asks when day and month are ambiguous', async ({ phone }) => {
  await openImport(phone);
  await chooseFile(phone, readFixture('ambiguous.csv'));

  await phone.chooseOption(/4 Mar 2025/);
  await phone.tapButton('Continue');
  await phone.tapButton('Import');

  await expect.poll(async () => (await phone.listFacts('flow'))[0].id).toBe('2025-03-04');
});

test('JSON from an unknown app is not recognised and changes nothing', async ({ phone }) => {
  await openImport(phone);

  await chooseFile(phone, '{"periods": [{"date": "2025-03-30", "flow": "heavy"}]}');

  await expect(phone.getText('This file is not recognised')).toBeVisible();
  expect(await phone.listFacts('flow')).toEqual(ownFlow);
});

test('an export restores everything in a new account', async ({ phone, openSecondPhone }) => {
  const listPortableFacts = (text) =>
    JSON.parse(text).facts.filter(({ kind }) => kind !== 'device');
  const backup = await exportData(phone);
  const newPhone = await openSecondPhone();
  await signUp(newPhone);
  await completeOnboarding(newPhone, '2026-05-03');
  await pairBracelet(newPhone);

  await importFile(newPhone, backup);

  await expect(newPhone.getText('Cycle day 10')).toBeVisible();
  expect(listPortableFacts(await exportData(newPhone))).toEqual(
    expect.arrayContaining(listPortableFacts(backup)),
  );
});
