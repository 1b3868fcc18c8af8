import { buildAnnotations } from '../../charts/annotations';
import { isClosedCycle, isCountedCycle, MAX_COUNTED_CYCLE_LENGTH } from '../../cycles/cycle-length';
import { getCycleDay, MIN_CYCLE_LENGTH } from '../../cycles/cycle-spans';
import { formatDay } from '../../format/dates';
import { formatCount } from '../../format/text';
import { getScaleDayCount } from '../cycle-bar';
import { formatConfirmation, formatPeriodLength } from '../cycle-figures';
import type { CycleSummary } from '../cycle-summary';
import { MISSING_VALUE } from '../figure';
import { listAnnotationEntries } from './chart-grid';
import { drawAnnotations, MARK_ROW_HEIGHT, writeLegend } from './marks';
import type { Box, PdfPage } from './pdf-page';
import { COLORS, TEXT_STYLES } from './pdf-style';
import type { PdfWriter } from './pdf-writer';
import { writeTable, type TableColumn } from './table';

const LEGEND_GAP = 6;

function getAnnotations(cycle: CycleSummary, scaleDayCount: number) {
  const visibleDays = {
    first: cycle.start,
    last: Math.min(cycle.days.last, cycle.start + scaleDayCount - 1),
  };
  return buildAnnotations(cycle.timeline, visibleDays, (day) => getCycleDay(cycle, day));
}

function drawCycleBar(page: PdfPage, cell: Box, cycle: CycleSummary, scaleDayCount: number): void {
  const dayWidth = cell.width / scaleDayCount;
  const centerY = cell.y + cell.height / 2;
  const width = Math.min(cycle.length, scaleDayCount) * dayWidth;
  page.drawBox({ x: cell.x, y: centerY - 1.5, width, height: 3 }, COLORS.rule);
  drawAnnotations(page, getAnnotations(cycle, scaleDayCount), {
    y: centerY - MARK_ROW_HEIGHT / 2,
    height: MARK_ROW_HEIGHT,
    getX: (cycleDay) => cell.x + (cycleDay - 0.5) * dayWidth,
  });
}

function formatOvulation(cycle: CycleSummary): string {
  const { ovulation } = cycle;
  if (!ovulation) return MISSING_VALUE;
  const status = cycle.hasTooFewNights ? 'too few nights' : formatConfirmation(ovulation);
  return `Day ${getCycleDay(cycle, ovulation.day)}, ${status.toLowerCase()}`;
}

export function writeCycleTable(writer: PdfWriter, cycles: CycleSummary[]): void {
  const scaleDayCount = getScaleDayCount(cycles.filter(isClosedCycle));
  const isUncounted = (cycle: CycleSummary) => !isCountedCycle(cycle);
  const columns: TableColumn<CycleSummary>[] = [
    {
      label: 'Began',
      width: 58,
      formatCell: (cycle) =>
        `${formatDay(cycle.start, 'withYear')}${isUncounted(cycle) ? ' *' : ''}`,
    },
    {
      label: 'Length',
      width: 40,
      isNumeric: true,
      formatCell: ({ length }) => formatCount(length, 'day'),
    },
    { label: 'Period', width: 46, isNumeric: true, formatCell: formatPeriodLength },
    {
      label: 'Luteal',
      width: 42,
      isNumeric: true,
      formatCell: ({ lutealLength }) =>
        lutealLength === null ? MISSING_VALUE : formatCount(lutealLength, 'day'),
    },
    {
      label: 'Nights',
      width: 34,
      isNumeric: true,
      formatCell: ({ nightCount }) => String(nightCount),
    },
    { label: 'Ovulation estimate', width: 98, formatCell: formatOvulation },
    {
      label: `Day 1 to ${scaleDayCount}`,
      drawCell: (page, box, cycle) => drawCycleBar(page, box, cycle, scaleDayCount),
    },
  ];
  writer.writeHeading('Cycle by cycle');
  writeTable(writer, columns, cycles, isUncounted);
  writer.addGap(LEGEND_GAP);
  writeLegend(
    writer,
    listAnnotationEntries(cycles.map((cycle) => getAnnotations(cycle, scaleDayCount))),
  );
  if (cycles.some(isUncounted)) {
    writer.writeParagraph(
      `* Not in the figures above: marked as not typical, shorter than ${MIN_CYCLE_LENGTH} days or longer than ${MAX_COUNTED_CYCLE_LENGTH} days.`,
      TEXT_STYLES.caption,
    );
  }
}
