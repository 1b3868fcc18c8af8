import type { StorageProvider } from '../../../app/ports/storage';

export function openJsonTable<Row>(storage: StorageProvider, name: string) {
  const store = storage.openStore(`backend-${name}`);
  return {
    ...store,
    get(key: string) {
      const json = store.get(key);
      return json === undefined ? undefined : (JSON.parse(json) as Row);
    },
    set: (key: string, row: Row) => store.set(key, JSON.stringify(row)),
  };
}
