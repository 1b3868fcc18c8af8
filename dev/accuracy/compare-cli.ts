import { roundDecimal } from '../../core/math/decimal';
import { compareMethods, CYCLES_PER_WOMAN } from './compare';
import { FIGURE_NAMES, getMeanFigure } from './figures';
import { GROUPS } from './groups';
import { METHODS, type Method } from './methods';

const WOMEN_PER_GROUP = 30;

/** The run fails if Morrow has this many more wrong days a cycle than the calendar in any group. */
const MAX_EXTRA_WRONG_DAYS = 0.3;

function createRow<Column extends string>(
  columns: readonly Column[],
  getValue: (column: Column) => number | null,
) {
  return Object.fromEntries(
    columns.flatMap((column) => {
      const value = getValue(column);
      return value === null ? [] : [[column, roundDecimal(value, 3)]];
    }),
  );
}

const results = GROUPS.map((group) => ({ group, figures: compareMethods(group, WOMEN_PER_GROUP) }));

console.log(
  `Each group has ${WOMEN_PER_GROUP} simulated women with ${CYCLES_PER_WOMAN} cycles each.`,
);
console.log('This compares methods. It is no evidence of clinical accuracy.');

for (const name of ['wrongDays', 'sensitivity'] as const) {
  console.log(`\n${name} by group`);
  const rows = results.map(({ group, figures }) => [
    group.name,
    createRow(METHODS, (method) => getMeanFigure(figures[method], name)),
  ]);
  console.table(Object.fromEntries(rows));
}

console.log("\nCoverage of Morrow's 80% ranges by group");
const coverageRows = results.map(({ group, figures }) => [
  group.name,
  createRow(['ovulationCoverage', 'periodCoverage'], (name) => getMeanFigure(figures.Morrow, name)),
]);
console.table(Object.fromEntries(coverageRows));

console.log('\nAll groups');
const listAllCycles = (method: Method) => results.flatMap(({ figures }) => figures[method]);
const overallRows = FIGURE_NAMES.map((name) => [
  name,
  createRow(METHODS, (method) => getMeanFigure(listAllCycles(method), name)),
]);
console.table(Object.fromEntries(overallRows));

for (const { group, figures } of results) {
  const getWrongDays = (method: Method) => getMeanFigure(figures[method], 'wrongDays') ?? 0;
  const extraWrongDays = getWrongDays('Morrow') - getWrongDays('Calendar');
  if (extraWrongDays > MAX_EXTRA_WRONG_DAYS) {
    console.error(
      `${group.name}: wrongDays exceeds the calendar's by ${extraWrongDays.toFixed(2)}; the limit is ${MAX_EXTRA_WRONG_DAYS}`,
    );
    process.exitCode = 1;
  }
}
