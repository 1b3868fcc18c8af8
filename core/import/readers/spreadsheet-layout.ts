/** Normalised column names. Where a file has several of one list, the earliest pattern applies. */
const COLUMN_PATTERNS = {
  date: [
    /^(?:dates?|datum|fecha)$/,
    /^(?:calendar|entry|log|period)?dates?(?:time|ofentry|[dmy.]+)?$/,
    /^(?:data|timestamp)$/,
  ],
  /** A date, a weekday or a cycle day. */
  day: [/^(?:day|tag)$/],
  start: [
    /^(?:period(?:start(?:ed|date)?|dates?)|firstdayofperiod)$/,
    /^(?:(?:cycle)?start(?:ed|date)?|firstday|from)$/,
  ],
  end: [/^(?:periodend(?:ed|date)?|lastdayofperiod)$/, /^(?:end(?:ed|date)?|lastday|to)$/],
  length: [/^(?:period|bleeding)(?:length|duration|days)$/, /^(?:length|duration|days)$/],
  flow: [
    /^(?:period|menstrual)?flow(?:level|amount|intensity|strength|type)?$/,
    /^(?:period|menstrual)?bleed(?:ing)?(?:level|amount|intensity|strength|type)?$/,
    /^(?:period(?:level|intensity|strength)|blutung|flux|fluxo|flujo|sangrado)$/,
  ],
  /** Qualifies the preceding column, which may be a symptom and not the period. */
  intensity: [/^(?:intensity|heaviness|starke)$/],
  period: [/^(?:(?:on)?period|menstruation|menses|periode|regles|regla)$/],
  note: [/^(?:notes?|comments?|remarks?|memo|notiz(?:en)?|bemerkung|notas)$/],
};

/** The column that has each role. A row is either one day or one period. */
export interface Layout {
  rowType: 'day' | 'period';
  date: string;
  end?: string;
  length?: string;
  flow?: string;
  /** Marks the days of a period, and applies where `flow` is blank. */
  period?: string;
  notes: string[];
}

function listColumns(columns: string[], role: keyof typeof COLUMN_PATTERNS): string[] {
  return COLUMN_PATTERNS[role].flatMap((pattern) => columns.filter((name) => pattern.test(name)));
}

/** "Start" and "End" imply periods only if a column names them or no column is unknown. */
function isPeriodList(columns: string[], hasEnd: boolean): boolean {
  const patterns = Object.values(COLUMN_PATTERNS).flat();
  const isKnown = (name: string) => name === '' || patterns.some((pattern) => pattern.test(name));
  return (
    columns.some((name) => /period|cycle|flow/.test(name)) || (hasEnd && columns.every(isKnown))
  );
}

export function findLayout(columns: string[]): Layout | null {
  const [start] = listColumns(columns, 'start');
  const [day] = start ? [] : listColumns(columns, 'day');
  const date = listColumns(columns, 'date')[0] ?? day;
  const [end] = listColumns(columns, 'end');
  const [period] = listColumns(columns, 'period');
  const intensity = listColumns(columns, 'intensity').find((name) =>
    [date, start, end, period].includes(columns[columns.indexOf(name) - 1]),
  );
  const flow = listColumns(columns, 'flow')[0] ?? intensity;
  const notes = listColumns(columns, 'note');

  if (date && (flow || period)) {
    // With a date column, a "Start" and "End" pair holds times of day and not a period.
    return { rowType: 'day', date, end: start ? undefined : end, flow, period, notes };
  }
  if (!start || !isPeriodList(columns, end !== undefined)) return null;
  const [length] = end ? [] : listColumns(columns, 'length');
  return { rowType: 'period', date: start, end, length, flow, notes };
}
