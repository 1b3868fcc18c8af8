import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const CACHE_DIRECTORY = '/app data/cache';

/** react-native-file-access, on a Map from each path or content URI to its bytes. */
function createFileSystemLibrary(disk) {
  const directories = new Set();
  const toKey = (location) => (location.startsWith('file:') ? fileURLToPath(location) : location);

  function readBytes(location) {
    if (!disk.has(toKey(location))) throw new Error(`ENOENT: ${location}`);
    return disk.get(toKey(location));
  }

  function writeBytes(filePath, bytes) {
    if (!directories.has(path.dirname(filePath))) throw new Error(`ENOENT: ${filePath}`);
    disk.set(filePath, bytes);
  }

  return {
    mkdir: async (directory) => directories.add(directory),
    readFile: jest.fn(async (location, encoding) => readBytes(location).toString(encoding)),
    writeFile: async (filePath, text, encoding) =>
      writeBytes(filePath, Buffer.from(text, encoding)),
    stat: async (location) => ({ size: readBytes(location).length }),
    cp: async (source, target) => writeBytes(target, readBytes(source)),
    cpAsset: async (asset, target) => writeBytes(target, readBytes(`/bundle/${asset}`)),
    async mv(source, target) {
      writeBytes(target, readBytes(source));
      disk.delete(toKey(source));
    },
    async unlink(directory) {
      const filePaths = [...disk.keys()].filter((key) => key.startsWith(`${directory}/`));
      if (filePaths.length === 0) throw new Error(`ENOENT: ${directory}`);
      filePaths.forEach((filePath) => disk.delete(filePath));
    },
  };
}

export function createFileLibraries(platformName, disk) {
  return {
    platform: { OS: platformName },
    cacheDirectory: CACHE_DIRECTORY,
    fileSystem: createFileSystemLibrary(disk),
    share: { open: jest.fn(async () => ({ success: true })) },
    documentPicker: {
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      isErrorWithCode: (error) => 'code' in error,
      pick: jest.fn(),
    },
  };
}
