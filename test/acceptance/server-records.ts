/** Resolves to the values of the live facts of one kind, in id order. */
export async function listServerValues(database, kind) {
  const rows = await database.query('SELECT fact FROM facts WHERE key LIKE $1 ORDER BY key', [
    `${kind}/%`,
  ]);
  return rows.map(({ fact }) => fact.value).filter((value) => value !== null);
}

/** Resolves to the cycles that the server has derived, oldest first, with dates as text. */
export async function listServerCycles(database) {
  const rows = await database.query(
    'SELECT to_json(cycles) AS cycle FROM cycles ORDER BY start_date',
  );
  return rows.map(({ cycle }) => cycle);
}
