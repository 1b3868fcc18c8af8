import { roundDecimal } from '../../core/math/decimal';
import type { NightRecord } from '../../core/nights/night-record';
import { listDays, toDay, toIsoDate, type Day } from '../../core/time/day';
import { getHormonalEffect } from '../bracelet/physiology';
import { createRandom, type Random } from '../random';
import type { Group } from './groups';
import { DEFAULT_SERIAL, type History } from './history';

const FIRST_DAY = toDay('2025-01-06');
const PERIOD_LENGTH = 5;
const FEVER_NIGHT_COUNT = 3;
const DRINK_NIGHT_SHARE = 0.07;

/** The share of one night's strain that carries over to the next. */
const STRAIN_PERSISTENCE = 0.4;

export interface TrueCycle {
  start: Day;
  cycleLength: number;
  ovulationCycleDay: number | null;
}

interface SimulatedWoman {
  history: History;
  cycles: TrueCycle[];
}

function simulateCycles(group: Group, random: Random, cycleCount: number) {
  const usualOvulationDay = group.meanOvulationCycleDay * Math.exp(random.drawNormal(0, 0.13));
  const usualLutealLength = random.drawNormal(12.4, 1.6);
  const cycles: TrueCycle[] = [];
  let start = FIRST_DAY;
  while (cycles.length < cycleCount) {
    const follicularLength =
      usualOvulationDay * Math.exp(random.drawNormal(0, group.ovulationSpread));
    const ovulationDay = Math.max(Math.round(follicularLength), 8);
    const cycleLength =
      ovulationDay + Math.max(Math.round(random.drawNormal(usualLutealLength, 1.5)), 7);
    const isAnovulatory = random.drawUniform() < group.anovulatoryShare;
    cycles.push({ start, cycleLength, ovulationCycleDay: isAnovulatory ? null : ovulationDay });
    start += cycleLength;
  }
  const typedLength = Math.round(random.drawNormal(usualOvulationDay + usualLutealLength, 1.5));
  return { cycles, nextStart: start, typicalCycleLength: Math.max(typedLength, 21) };
}

function simulateNights(group: Group, random: Random, cycles: TrueCycle[]): NightRecord[] {
  const noiseScale = Math.exp(random.drawNormal(0, 0.3));
  const temperatureScale = group.temperatureRiseScale * random.drawNormal(1, 0.25);
  const pulseScale = group.pulseRiseScale * random.drawNormal(1, 0.3);
  const drawNoise = (standardDeviation: number) =>
    random.drawNormal(0, noiseScale * standardDeviation);
  const nights: NightRecord[] = [];
  let strain = 0;

  for (const cycle of cycles) {
    const getEffect = (cycleDay: number) =>
      getHormonalEffect({ kind: 'cycle', ...cycle, cycleDay });
    const hasFever = random.drawUniform() < group.feverShare;
    const firstFeverDay = hasFever ? Math.ceil(random.drawUniform() * cycle.cycleLength) : Infinity;
    for (let cycleDay = 1; cycleDay <= cycle.cycleLength; cycleDay++) {
      strain = STRAIN_PERSISTENCE * strain + drawNoise(1);
      if (random.drawUniform() < group.missedNightShare) continue;
      const fever = Number(
        cycleDay >= firstFeverDay && cycleDay < firstFeverDay + FEVER_NIGHT_COUNT,
      );
      const drink = Number(random.drawUniform() < DRINK_NIGHT_SHARE);
      const load = strain + 2 * drink + 5 * fever;
      const effect = getEffect(cycleDay);
      const temperatureRise =
        temperatureScale * getEffect(cycleDay - group.temperatureDelayDays).skinTempC;
      nights.push({
        deviceId: DEFAULT_SERIAL,
        nightDate: toIsoDate(cycle.start + cycleDay - 1),
        validHours: 7.5,
        skinTempC: roundDecimal(
          35.1 + temperatureRise + 0.04 * load + 0.7 * fever + drawNoise(0.25),
          2,
        ),
        pulseBpm: roundDecimal(59 + pulseScale * effect.pulseBpm + 1.6 * load + drawNoise(1.8), 1),
        hrvMs: roundDecimal(
          52 * (1 + effect.hrvRatio) * Math.exp(-0.06 * load + drawNoise(0.09)),
          1,
        ),
        breathingRpm: roundDecimal(14.5 + effect.breathingRpm + 0.2 * load + drawNoise(0.4), 1),
        perfusionIndex: roundDecimal(2.2 * (1 + effect.perfusionRatio + drawNoise(0.03)), 2),
        bioImpedanceOhm: roundDecimal(510 * (1 + effect.bioImpedanceRatio + drawNoise(0.015)), 1),
      });
    }
  }
  return nights;
}

/** The same arguments always give the same woman. Her history ends on the day of a new period. */
export function simulateWoman(group: Group, seed: number, cycleCount: number): SimulatedWoman {
  const random = createRandom(seed);
  const { cycles, nextStart, typicalCycleLength } = simulateCycles(group, random, cycleCount);
  const periodDays = cycles.flatMap(({ start }) =>
    listDays({ first: start, last: start + PERIOD_LENGTH - 1 }),
  );
  const history: History = {
    id: seed,
    timeZone: 'UTC',
    typicalCycleLength,
    typicalPeriodLength: PERIOD_LENGTH,
    from: toIsoDate(FIRST_DAY),
    to: toIsoDate(nextStart),
    periodLogs: [...periodDays, nextStart].map((day) => ({ date: toIsoDate(day), flow: 'medium' })),
    nights: simulateNights(group, random, cycles),
  };
  return { history, cycles };
}
