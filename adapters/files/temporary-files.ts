import type { FileLibraries } from './file-libraries';

/** Long enough for another app to read a shared file. */
export const TEMPORARY_FILE_LIFETIME_MS = 10 * 60_000;

interface TemporaryFile {
  path: string;
  /** Never rejects. */
  deleteFile(): Promise<void>;
  /** Deletes the file after TEMPORARY_FILE_LIFETIME_MS. */
  scheduleDeletion(): void;
}

/** Reserves a path in a new directory. The caller creates the file. */
type AllocateTemporaryFile = (fileName: string) => Promise<TemporaryFile>;

// The next launch deletes whatever is left.
function ignoreDeletionFailure(): void {}

/** Temporary files are not encrypted, so this first deletes any that an earlier run left behind. */
export function createTemporaryFileAllocator({
  cacheDirectory,
  fileSystem,
}: FileLibraries): AllocateTemporaryFile {
  const rootDirectory = `${cacheDirectory}/temporary-files`;
  const launchCleanup = fileSystem.unlink(rootDirectory).catch(ignoreDeletionFailure);
  let fileCount = 0;

  return async (fileName) => {
    await launchCleanup;
    fileCount += 1;
    const directory = `${rootDirectory}/${Date.now()}-${fileCount}`;
    await fileSystem.mkdir(directory);
    const deleteFile = () => fileSystem.unlink(directory).catch(ignoreDeletionFailure);
    return {
      path: `${directory}/${fileName}`,
      deleteFile,
      scheduleDeletion: () => void setTimeout(deleteFile, TEMPORARY_FILE_LIFETIME_MS),
    };
  };
}
