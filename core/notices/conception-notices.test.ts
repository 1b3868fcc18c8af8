import {
  buildFactTable,
  buildFlowEdit,
  buildPregnancyEdit,
} from '../../test/support/fact-builders';
import { createSettingEdit } from '../facts/settings';
import { createGoalEdits } from '../status/goal';
import { toDay } from '../time/day';
import { findTryingStart } from './conception-notices';
import { listNotices } from './notices';

// The period is due on 29 June.
const PERIOD = buildFlowEdit('2026-06-01');
const CONCEIVE = createSettingEdit('goal', 'conceive');

function listCodesOn(date, edits) {
  return listNotices(buildFactTable(edits), toDay(date)).map((notice) => notice.code);
}

function buildTestEdit(date, result) {
  return { kind: 'pregnancyTest', id: date, value: result };
}

describe('a pregnancy test', () => {
  test.each([
    ['2026-06-29', []],
    ['2026-06-30', ['pregnancy_test_due']],
  ])('when trying to conceive, %s raises %j', (date, codes) => {
    expect(listCodesOn(date, [PERIOD, CONCEIVE])).toEqual(codes);
  });

  test.each([
    ['protected', []],
    ['unprotected', ['pregnancy_test_due']],
  ])('with another goal, %s sex raises %j', (value, codes) => {
    expect(listCodesOn('2026-06-30', [PERIOD, { kind: 'sex', id: '2026-06-13', value }])).toEqual(
      codes,
    );
  });

  test.each([
    ['2026-06-28', ['pregnancy_test_due']],
    ['2026-06-29', []],
  ])('that was negative on %s leaves %j', (date, codes) => {
    expect(listCodesOn('2026-06-30', [PERIOD, CONCEIVE, buildTestEdit(date, 'negative')])).toEqual(
      codes,
    );
  });
});

describe('a positive test', () => {
  const edits = [PERIOD, CONCEIVE, buildTestEdit('2026-06-30', 'positive')];

  test('supersedes every other notice', () => {
    expect(listNotices(buildFactTable(edits), toDay('2026-09-01'))).toMatchObject([
      { code: 'positive_pregnancy_test' },
    ]);
  });

  test.each([
    ['pregnancy mode', buildPregnancyEdit('2026-06-01')],
    ['a later negative test', buildTestEdit('2026-07-03', 'negative')],
    ['a later period', buildFlowEdit('2026-07-03')],
    ['a loss', buildPregnancyEdit('2026-06-01', { endedAt: '2026-07-04', outcome: 'loss' })],
  ])('offers nothing after %s', (_description, edit) => {
    expect(listCodesOn('2026-07-05', [...edits, edit])).toEqual([]);
  });

  test.each([
    ['2026-09-12', []],
    ['2026-09-13', ['positive_pregnancy_test']],
  ])('on %s, after a loss on 2026-08-01, raises %j', (date, codes) => {
    const loss = buildPregnancyEdit('2026-06-01', { endedAt: '2026-08-01', outcome: 'loss' });
    expect(listCodesOn(date, [loss, buildTestEdit(date, 'positive')])).toEqual(codes);
  });
});

describe('trying since 2026-01-15', () => {
  const goalEdits = createGoalEdits('conceive', toDay('2026-01-15'));

  function isNoticeShown(date, dateOfBirth, edits = []) {
    const profile = createSettingEdit('profile', { dateOfBirth });
    return listCodesOn(date, [profile, ...goalEdits, buildFlowEdit(date), ...edits]).includes(
      'trying_duration',
    );
  }

  test.each([
    ['2027-01-14', '1996-01-01', false],
    ['2027-01-15', '1996-01-01', true],
    ['2026-07-14', '1988-01-01', false],
    ['2026-07-15', '1991-07-15', true], // Her 35th birthday.
    ['2026-07-15', '1991-07-16', false],
  ])('on %s, born on %s, raises a notice: %s', (date, dateOfBirth, expected) => {
    expect(isNoticeShown(date, dateOfBirth)).toBe(expected);
  });

  test('a pregnancy restarts the count', () => {
    const loss = buildPregnancyEdit('2026-06-01', { endedAt: '2026-08-01', outcome: 'loss' });
    expect(isNoticeShown('2027-01-15', '1996-01-01', [loss])).toBe(false);
  });

  test('findTryingStart returns the stored date', () => {
    expect(findTryingStart(buildFactTable(goalEdits), toDay('2026-12-01'))).toBe(
      toDay('2026-01-15'),
    );
  });
});
