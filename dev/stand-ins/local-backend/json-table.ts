import type { StorageProvider } from '../../../app/ports/storage';

interface JsonTable<Row> {
  get(key: string): Row | undefined;
  set(key: string, row: Row): void;
  remove(key: string): void;
  listKeys(): string[];
  clear(): void;
}

export function openJsonTable<Row>(storage: StorageProvider, name: string): JsonTable<Row> {
  const store = storage.openStore(`backend-${name}`);
  return {
    ...store,
    get(key) {
      const json = store.get(key);
      return json === undefined ? undefined : (JSON.parse(json) as Row);
    },
    set: (key, row) => store.set(key, JSON.stringify(row)),
  };
}
