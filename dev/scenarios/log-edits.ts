import { getFactDay, type FactEdit } from '../../core/facts/fact';
import { toIsoDate, type Day } from '../../core/time/day';
import { LUTEAL_LENGTH_DAYS } from '../simulation/hormonal-state';

/** Returns what she logs by hand in one cycle, up to `lastDay`. None of it moves the forecast. */
export function createLogEdits(cycleStart: Day, cycleLength: number, lastDay: Day): FactEdit[] {
  const cycleEnd = cycleStart + cycleLength - 1;
  const ovulation = cycleEnd - LUTEAL_LENGTH_DAYS;
  const edits: FactEdit[] = [
    { kind: 'symptoms', id: toIsoDate(cycleStart), value: ['cramps', 'fatigue'] },
    { kind: 'note', id: `${toIsoDate(cycleStart + 1)}/log`, value: 'Cramps eased after a walk.' },
    { kind: 'cervicalFluid', id: toIsoDate(ovulation - 3), value: 'watery' },
    { kind: 'sex', id: toIsoDate(ovulation - 3), value: 'unprotected' },
    { kind: 'cervicalFluid', id: toIsoDate(ovulation - 1), value: 'egg_white' },
    { kind: 'sex', id: toIsoDate(ovulation - 1), value: 'unprotected' },
    { kind: 'symptoms', id: toIsoDate(cycleEnd - 2), value: ['tender_breasts', 'bloating'] },
  ];
  return edits.filter((edit) => getFactDay(edit) <= lastDay);
}
