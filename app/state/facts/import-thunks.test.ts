import { listCycleSpans } from '../../../core/cycles/cycle-spans';
import { getFactKey } from '../../../core/facts/fact';
import { createSettingEdit } from '../../../core/facts/settings';
import { listPastImports } from '../../../core/import/batches';
import { planImport } from '../../../core/import/plan-import';
import { createPeriodStartEdit } from '../../../core/periods/confirmation-edits';
import { createStartPregnancyEdits } from '../../../core/pregnancy/pregnancy-edits';
import { toDay } from '../../../core/time/day';
import { buildFlowEdit } from '../../../test/support/fact-builders';
import { readContents, readFixture } from '../../../test/support/import-files';
import { createAccount, createLocalTestBackend } from '../../../test/support/test-backend';
import { createReadyPhone } from '../../../test/support/test-phone';
import { selectFacts } from '../selectors';
import { saveImport, undoImport } from './import-thunks';

const TWO_CYCLES = readContents('Date,Flow,Notes\n2026-01-04,heavy,Tired\n2026-02-01,light,');
const BACKUP = readContents(readFixture('backup-v1.json'));

let phone;
let openSecondPhone;

beforeEach(async () => {
  const backend = createLocalTestBackend();
  const account = await createAccount(backend);
  phone = await createReadyPhone(backend, account);
  openSecondPhone = () => createReadyPhone(backend, account);
});

function indexValues(facts) {
  const liveFacts = facts.filter(({ value }) => value !== null);
  return Object.fromEntries(liveFacts.map((fact) => [getFactKey(fact), fact.value]));
}

const readValues = () => indexValues(Object.values(phone.readFacts()));
const countCycles = () => listCycleSpans(phone.select(selectFacts)).length;

function undoLatestImport(targetPhone = phone) {
  targetPhone.dispatch(undoImport(listPastImports(targetPhone.select(selectFacts))[0].id));
}

describe('saveImport', () => {
  test('3 cycles and 2 older ones imported twice make 5', () => {
    phone.saveEdits(
      ...['2026-03-01', '2026-03-29', '2026-04-26'].map((date) => buildFlowEdit(date)),
    );
    phone.dispatch(saveImport(TWO_CYCLES));
    phone.dispatch(saveImport(TWO_CYCLES));
    expect(countCycles()).toBe(5);
  });

  test.each(['spreadsheet.csv', 'drip.csv', 'clue.json', 'flo.json', 'backup-v1.json'])(
    'a second import of %s writes nothing',
    (fileName) => {
      phone.dispatch(saveImport(readContents(readFixture(fileName)), true));
      const facts = phone.select(selectFacts);
      phone.dispatch(saveImport(readContents(readFixture(fileName)), true));
      expect(phone.select(selectFacts)).toBe(facts);
      expect(listPastImports(facts)).toHaveLength(1);
    },
  );

  test('her entry stays and the conflict is listed', () => {
    phone.saveEdits(buildFlowEdit('2026-01-04', 'spotting'));
    const { skipped } = planImport(phone.select(selectFacts), TWO_CYCLES);
    phone.dispatch(saveImport(TWO_CYCLES));
    expect(phone.getValue('flow', '2026-01-04').flow).toBe('spotting');
    expect(skipped).toMatchObject([{ reason: 'existing_entry', dates: ['2026-01-04'] }]);
  });

  test('her earlier entry on an offline phone wins after a sync', async () => {
    const secondPhone = await openSecondPhone();
    secondPhone.setOnline(false);
    secondPhone.saveEdits(buildFlowEdit('2026-01-04', 'spotting'));
    phone.ports.clock.update({ now: phone.ports.clock.now() + 60_000 });
    phone.dispatch(saveImport(TWO_CYCLES));
    await phone.syncWithServer();
    secondPhone.setOnline(true);
    await secondPhone.syncWithServer();
    await phone.syncWithServer();
    expect(phone.getValue('flow', '2026-01-04').flow).toBe('spotting');
  });

  test('an imported entry that she deleted is not imported again', () => {
    phone.dispatch(saveImport(TWO_CYCLES));
    phone.saveEdits({ kind: 'flow', id: '2026-01-04', value: null });
    phone.dispatch(saveImport(TWO_CYCLES));
    expect(phone.getValue('flow', '2026-01-04')).toBeNull();
  });

  test('a note that she has already typed is not repeated', () => {
    phone.saveEdits({ kind: 'note', id: '2026-01-04/typed', value: 'Tired' });
    phone.dispatch(saveImport(TWO_CYCLES));
    expect(Object.values(readValues()).filter((value) => value === 'Tired')).toHaveLength(1);
  });

  test('excluded bleeding in a file does not cancel her period', () => {
    phone.saveEdits(buildFlowEdit('2026-01-04'));
    phone.dispatch(
      saveImport(readContents('date,bleeding.value,bleeding.exclude\n2026-01-04,2,true')),
    );
    expect(countCycles()).toBe(1);
  });
});

describe('undoImport', () => {
  test('it removes only the entries of that import', () => {
    phone.dispatch(saveImport(readContents('Date,Flow\n2026-01-04,heavy')));
    const expected = readValues();
    phone.dispatch(saveImport(TWO_CYCLES));
    undoLatestImport();
    expect(readValues()).toEqual(expected);
  });

  test('an imported entry that she changed stays', () => {
    phone.dispatch(saveImport(TWO_CYCLES));
    phone.saveEdits(buildFlowEdit('2026-01-04', 'light'));
    undoLatestImport();
    expect(phone.getValue('flow', '2026-01-04').flow).toBe('light');
  });

  test('the file can be imported again afterwards', () => {
    phone.dispatch(saveImport(TWO_CYCLES));
    undoLatestImport();
    phone.dispatch(saveImport(TWO_CYCLES));
    expect(readValues()).toMatchObject(indexValues(TWO_CYCLES.edits));
  });
});

describe('a backup in a newly onboarded account', () => {
  const RESTORED_VALUES = indexValues(
    BACKUP.edits.filter(({ kind }) => kind !== 'device' && kind !== 'timeZone'),
  );

  beforeEach(() => {
    phone.saveEdits(createSettingEdit('goal', 'aware'), createPeriodStartEdit(toDay('2026-04-30')));
  });

  test('it restores every entry and setting', () => {
    phone.dispatch(saveImport(BACKUP, true));
    expect(readValues()).toMatchObject(RESTORED_VALUES);
  });

  test('it syncs completely to her other phone', async () => {
    const secondPhone = await openSecondPhone();
    phone.dispatch(saveImport(BACKUP, true));
    await phone.syncWithServer();
    await secondPhone.syncWithServer();
    expect(indexValues(Object.values(secondPhone.readFacts()))).toMatchObject(RESTORED_VALUES);
  });

  test('it leaves the time zone and the pairing to the phone', () => {
    phone.dispatch(saveImport(BACKUP, true));
    expect(phone.getValue('timeZone')).toBe('Europe/London');
    expect(phone.getValue('device', 'BR-0042')).toBeNull();
  });

  test('without restoresSettings it replaces nothing', () => {
    const expected = readValues();
    phone.dispatch(saveImport(BACKUP, false));
    expect(readValues()).toMatchObject(expected);
  });

  test('an undo on another phone puts her answers back', async () => {
    const secondPhone = await openSecondPhone();
    const expected = readValues();
    phone.dispatch(saveImport(BACKUP, true));
    await phone.syncWithServer();
    await secondPhone.syncWithServer();
    undoLatestImport(secondPhone);
    await secondPhone.syncWithServer();
    await phone.syncWithServer();
    expect(readValues()).toEqual(expected);
  });

  test('it restores everything again after an undo', () => {
    phone.dispatch(saveImport(BACKUP, true));
    undoLatestImport();
    phone.dispatch(saveImport(BACKUP, true));
    expect(readValues()).toMatchObject(RESTORED_VALUES);
  });

  test('it brings back an entry that she deleted', () => {
    phone.saveEdits(buildFlowEdit('2026-03-01', 'heavy'));
    phone.saveEdits({ kind: 'flow', id: '2026-03-01', value: null });
    phone.dispatch(saveImport(BACKUP));
    expect(phone.getValue('flow', '2026-03-01').flow).toBe('heavy');
  });

  test('it does not resume a pregnancy that a later period followed', () => {
    const edits = createStartPregnancyEdits({ lastPeriodDay: toDay('2026-01-04') });
    phone.dispatch(saveImport({ ...BACKUP, edits }, true));
    expect(phone.getValue('pregnancy', '2026-01-04')).toBeNull();
  });
});
