import { PERIOD_LENGTH_LIMITS } from '../../facts/fact-kinds';
import { parseBoolean, parseLevel } from '../cell-values';
import { ASSUMED_FLOW, createFlow, type Observation } from '../observations';
import { getCell, listColumnCells, type Table } from '../table';
import { normalizeName } from '../text';
import type { Layout } from './spreadsheet-layout';
import { FLOW_WORDS } from './spreadsheet-vocabulary';

/** Returns two flows for "light-medium", and none for text that is blank or unreadable. */
export type FlowParser = (text: string) => Observation[];

export type FlowRole = 'flow' | 'period';

const NO_FLOW = createFlow('none');

/** Each scale is indexed by level. */
const BINARY_SCALE = [NO_FLOW, ASSUMED_FLOW];
const INTENSITY_SCALE = [NO_FLOW, createFlow('light'), createFlow('medium'), createFlow('heavy')];
const PERIOD_SCALE = [NO_FLOW, ...Array<Observation>(PERIOD_LENGTH_LIMITS.max).fill(ASSUMED_FLOW)];

/** The number in "2 - medium", or the remark in "Heavy (night)". */
const WORD_ANNOTATION = /^\d ?[-=:.)]|\([^()]*\)$/g;

function parseFlowWords(text: string): Observation[] {
  const isBleeding = parseBoolean(text);
  if (isBleeding !== null) return [isBleeding ? ASSUMED_FLOW : NO_FLOW];

  const phrase = text.replace(WORD_ANNOTATION, '');
  const flow = FLOW_WORDS.get(normalizeName(phrase));
  if (flow) return [flow];
  const flows = phrase.split(/[/–-]| to /, 3).map((word) => FLOW_WORDS.get(normalizeName(word)));
  return flows.length === 2 && flows.every((part) => part !== undefined) ? flows : [];
}

/** Reads the key in a heading such as "Flow (1=spotting, 2=light)". */
function parseLegend(title: string): Map<number, Observation[]> {
  const entries = [...title.matchAll(/(\d) ?[=:] ?([a-z ]+)/gi)];
  return new Map(entries.map(([, level, word = '']) => [Number(level), parseFlowWords(word)]));
}

function listScales(layout: Layout, role: FlowRole): Observation[][] {
  if (role === 'flow') return [BINARY_SCALE, INTENSITY_SCALE];
  // A 3 under "Period" is an intensity or its third day. Beside "Flow" it may be her third cycle.
  return layout.flow ? [BINARY_SCALE] : [PERIOD_SCALE];
}

export function createFlowParser(table: Table, layout: Layout, role: FlowRole): FlowParser {
  const title = getCell(table, table.titles, layout[role]);
  const legend = parseLegend(title);
  // A heading such as "Flow (1-5)" shows the top of a scale that no cell reaches.
  const maxLevel = listColumnCells(table, layout[role])
    .concat(title.match(/\b\d\d?\b/g) ?? [])
    .reduce((max, text) => Math.max(max, parseLevel(text) ?? 0), 0);
  const scale = listScales(layout, role).find((levels) => maxLevel < levels.length) ?? [];

  return (text) => {
    const level = parseLevel(text);
    if (level === null) return parseFlowWords(text);
    const flow = scale[level];
    return legend.get(level) ?? (flow ? [flow] : []);
  };
}
