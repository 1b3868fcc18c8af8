import { useState } from 'react';
import { formatDay, formatDayRange } from '../../../core/format/dates';
import { formatList } from '../../../core/format/text';
import { SKIP_REASONS, type SkippedItem } from '../../../core/import/skipped';
import { getCoveringRange, toDay, type IsoDate } from '../../../core/time/day';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list';
import { Section } from '../../ui/Section';
import { formatEntryCount } from './source-text';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;
const MAX_LISTED_DATE_COUNT = 6;

function describeDates(dates: IsoDate[]): string | undefined {
  const range = getCoveringRange(dates);
  if (!range) return undefined;
  return dates.length > MAX_LISTED_DATE_COUNT
    ? formatDayRange(range, 'withYear')
    : formatList(dates.map((date) => formatDay(toDay(date), 'withYear')));
}

function ReasonGroup({ title, items }: { title: string; items: SkippedItem[] }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <ListSection title={title}>
      {items.slice(0, rowCount).map(({ label, count, dates }) => (
        <ListRow
          key={label}
          label={label}
          value={formatEntryCount(count)}
          description={describeDates(dates)}
        />
      ))}
      {items.length > rowCount && (
        <Button
          variant="plain"
          size="small"
          label={`Show more (${items.length - rowCount})`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListSection>
  );
}

export function SkippedList({ items }: { items: SkippedItem[] }) {
  if (items.length === 0) return null;
  return (
    <Section title="Skipped, and why">
      <Stack gap="lg">
        {Object.entries(SKIP_REASONS).map(([reason, title]) => (
          <ReasonGroup
            key={reason}
            title={title}
            items={items.filter((item) => item.reason === reason)}
          />
        ))}
      </Stack>
    </Section>
  );
}
