/** The arguments of `createMmkvStorage`, with native MMKV's behaviour within one process. */
export function createMmkvLibrary() {
  const instancesById = new Map();

  function createInstance() {
    const values = new Map();
    return {
      getString: (key) => values.get(key),
      getAllKeys: () => [...values.keys()],
      clearAll: () => values.clear(),
      set(key, value) {
        if (library.isDiskFull) throw new Error(`Failed to set value for key "${key}"!`);
        values.set(key, value);
      },
      remove: (key) => !library.isDiskFull && values.delete(key),
    };
  }

  const library = {
    isDiskFull: false,
    configurations: [],
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    // MMKV::mmkvWithID returns the open instance of an id, and ignores the encryption key.
    createMMKV(configuration) {
      const { id } = configuration;
      library.configurations.push(configuration);
      if (!instancesById.has(id)) instancesById.set(id, createInstance());
      return instancesById.get(id);
    },
  };
  return library;
}
