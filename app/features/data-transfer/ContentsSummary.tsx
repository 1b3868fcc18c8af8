import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Droplet from 'lucide-react-native/icons/droplet';
import { DATED_KIND_LABELS } from '../../../core/format/labels';
import type { EditSummary } from '../../../core/import/summary';
import { Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { Tile, TileGrid } from '../../ui/tiles';
import { formatEntryCount } from './source-text';

export function ContentsSummary({
  summary,
  footnote,
}: {
  summary: EditSummary;
  footnote?: string;
}) {
  if (summary.dayCount === 0) return null;
  const rows = Object.entries(DATED_KIND_LABELS)
    .map(([kind, label]) => ({ label, count: summary.countsByKind[kind] ?? 0 }))
    .filter(({ count }) => count > 0);
  return (
    <Stack>
      <TileGrid>
        <Tile icon={Droplet} label="Periods" value={String(summary.periods.length)} />
        <Tile icon={CalendarDays} label="Days" value={String(summary.dayCount)} />
      </TileGrid>
      <ListSection footnote={footnote}>
        {rows.map(({ label, count }) => (
          <ListRow key={label} label={label} value={formatEntryCount(count)} />
        ))}
      </ListSection>
    </Stack>
  );
}
