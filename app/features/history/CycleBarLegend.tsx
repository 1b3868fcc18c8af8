import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { DropMark, OvulationMark } from '../../ui/chart/marks';
import { Legend, Swatch, SWATCH_SIZE, type LegendEntry } from '../../ui/Legend';
import { useColors } from '../../ui/use-colors';
import { BEAD_STYLES } from './CycleBar';
const CENTER = { x: SWATCH_SIZE / 2, y: SWATCH_SIZE / 2 };
const BEAD_WIDTH = 6;

function BeadShape({ kind }: { kind: 'fertile' | 'peak' }) {
  const colors = useColors();
  const height = (BEAD_STYLES[kind].height / BEAD_STYLES.peak.height) * SWATCH_SIZE;
  return (
    <Rect
      x={CENTER.x - BEAD_WIDTH / 2}
      y={CENTER.y - height / 2}
      width={BEAD_WIDTH}
      height={height}
      rx={BEAD_WIDTH / 2}
      fill={colors[BEAD_STYLES[kind].color]}
    />
  );
}

function createEntry(label: string, shape: ReactNode): LegendEntry {
  return { label, swatch: <Swatch>{shape}</Swatch> };
}

const ENTRIES = [
  createEntry('Period', <DropMark {...CENTER} />),
  createEntry('Fertile', <BeadShape kind="fertile" />),
  createEntry('Ovulation estimate', <OvulationMark {...CENTER} isConfirmed />),
  createEntry('Peak', <BeadShape kind="peak" />),
];

export function CycleBarLegend() {
  return <Legend entries={ENTRIES} />;
}
