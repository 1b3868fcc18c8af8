import { fileURLToPath } from 'node:url';
import { CACHE_DIRECTORY, createFileLibraries } from '../../test/support/file-libraries';
import { createDeviceFiles } from './device-files';
import { TEMPORARY_FILE_LIFETIME_MS } from './temporary-files';

const BYTES = Uint8Array.from({ length: 256 }, (_, index) => index);
const REPORT = { name: 'Cycle #1.pdf', mimeType: 'application/pdf', bytes: BYTES };
const PICKED_URIS = { android: 'content://documents/7', ios: 'file:///inbox/my%20days.csv' };

let disk, libraries, files;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpFiles(platformName) {
  disk = new Map();
  libraries = createFileLibraries(platformName, disk);
  files = createDeviceFiles(libraries);
}

function listCachedFiles() {
  return [...disk.keys()].filter((key) => key.startsWith(CACHE_DIRECTORY));
}

function pickDocument({ size }) {
  const uri = PICKED_URIS[libraries.platform.OS];
  disk.set(uri.startsWith('file:') ? fileURLToPath(uri) : uri, Buffer.from(BYTES));
  libraries.documentPicker.pick.mockResolvedValue([{ uri, size, name: 'my days.csv' }]);
  return files.pickFile();
}

describe.each(['android', 'ios'])('on %s', (platformName) => {
  beforeEach(() => setUpFiles(platformName));

  test('the share sheet gets the name, type and bytes', async () => {
    let received;
    libraries.share.open.mockImplementation(async ({ url, type }) => {
      const path = fileURLToPath(url);
      received = {
        name: path.split('/').at(-1),
        mimeType: type,
        bytes: new Uint8Array(disk.get(path)),
      };
      return { success: true };
    });
    expect(await files.shareFile(REPORT)).toBe('shared');
    expect(received).toEqual(REPORT);
  });

  test('a failed share rejects and leaves no file', async () => {
    libraries.share.open.mockRejectedValue(new Error('activityError'));
    await expect(files.shareFile(REPORT)).rejects.toThrow('activityError');
    await jest.advanceTimersByTimeAsync(TEMPORARY_FILE_LIFETIME_MS);
    expect(listCachedFiles()).toEqual([]);
  });

  test('a launch deletes the file of a share that never finished', async () => {
    libraries.share.open.mockReturnValue(new Promise(() => {}));
    files.shareFile(REPORT);
    await jest.advanceTimersByTimeAsync(0);
    expect(listCachedFiles()).toHaveLength(1);
    createDeviceFiles(libraries);
    expect(listCachedFiles()).toEqual([]);
  });

  test.each([BYTES.length, null])(
    'sizeBytes needs no read when the picker gives %s',
    async (size) => {
      expect(await pickDocument({ size })).toMatchObject({ name: 'my days.csv', sizeBytes: 256 });
      expect(libraries.fileSystem.readFile).not.toHaveBeenCalled();
    },
  );

  test('reads a picked file', async () => {
    const file = await pickDocument({ size: BYTES.length });
    expect(await file.readBytes()).toEqual(BYTES);
  });

  test('a cancelled picker resolves to null', async () => {
    libraries.documentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await files.pickFile()).toBeNull();
  });

  test('any other picker failure rejects', async () => {
    libraries.documentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(files.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('reads a bundled font and keeps no copy', async () => {
    disk.set('/bundle/fonts/Petrona-Medium.ttf', Buffer.from(BYTES));
    expect(await files.readBundledFont('Petrona-Medium.ttf')).toEqual(BYTES);
    expect(listCachedFiles()).toEqual([]);
  });
});

describe('only on ios', () => {
  beforeEach(() => setUpFiles('ios'));

  test('deletes a shared file as soon as the sheet closes', async () => {
    await files.shareFile(REPORT);
    expect(listCachedFiles()).toEqual([]);
  });

  test('reports a cancelled share', async () => {
    libraries.share.open.mockResolvedValue({ success: false });
    expect(await files.shareFile(REPORT)).toBe('cancelled');
  });

  test("deletes the picker's copy of a file", async () => {
    await pickDocument({ size: BYTES.length });
    await jest.advanceTimersByTimeAsync(TEMPORARY_FILE_LIFETIME_MS);
    expect(disk.size).toBe(0);
  });
});

describe('only on android', () => {
  beforeEach(() => setUpFiles('android'));

  test('keeps a shared file for the receiving app, then deletes it', async () => {
    await files.shareFile(REPORT);
    expect(listCachedFiles()).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(TEMPORARY_FILE_LIFETIME_MS);
    expect(listCachedFiles()).toEqual([]);
  });

  test('counts a share whose receiver sets no result', async () => {
    libraries.share.open.mockResolvedValue({ success: false });
    expect(await files.shareFile(REPORT)).toBe('shared');
  });

  test('deletes its copy of a picked file and keeps the original', async () => {
    await pickDocument({ size: null });
    await jest.advanceTimersByTimeAsync(TEMPORARY_FILE_LIFETIME_MS);
    expect([...disk.keys()]).toEqual([PICKED_URIS.android]);
  });
});
