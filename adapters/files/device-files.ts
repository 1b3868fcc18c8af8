import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import type { Files, PickedFile } from '../../app/ports/files';
import type { FileLibraries } from './file-libraries';
import { createTemporaryFileAllocator } from './temporary-files';

function toFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function createDeviceFiles(libraries: FileLibraries): Files {
  const { platform, fileSystem, documentPicker, share } = libraries;
  const isAndroid = platform.OS === 'android';
  const allocateTemporaryFile = createTemporaryFileAllocator(libraries);

  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = Buffer.from(await fileSystem.readFile(path, 'base64'), 'base64');
    // A plain view, because Buffer changes the meaning of `slice`.
    return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  async function openDocument(document: DocumentPickerResponse): Promise<PickedFile> {
    const { uri, size } = document;
    const name = document.name ?? '';
    if (isAndroid && size !== null)
      return { name, sizeBytes: size, readBytes: () => readBytes(uri) };

    // On Android `uri` is her own file, and its provider gave no size. On iOS it is already a copy.
    const copy = await allocateTemporaryFile('document');
    copy.scheduleDeletion();
    await (isAndroid ? fileSystem.cp(uri, copy.path) : fileSystem.mv(uri, copy.path));
    const sizeBytes = (await fileSystem.stat(copy.path)).size;
    return { name, sizeBytes, readBytes: () => readBytes(copy.path) };
  }

  return {
    async shareFile({ name, mimeType, bytes }) {
      const file = await allocateTemporaryFile(name);
      try {
        await fileSystem.writeFile(file.path, Buffer.from(bytes).toString('base64'), 'base64');
        const url = toFileUrl(file.path);
        const { success } = await share.open({ url, type: mimeType, failOnCancel: false });
        // Android also reports a cancellation when the receiving app sets no result, as most do.
        return success || isAndroid ? 'shared' : 'cancelled';
      } finally {
        // On Android the receiving app may read the file after the share sheet has closed.
        if (isAndroid) file.scheduleDeletion();
        else await file.deleteFile();
      }
    },

    async pickFile() {
      try {
        // No type filter: providers give CSV and JSON exports many different types.
        const [document] = await documentPicker.pick({ mode: 'import' });
        return await openDocument(document);
      } catch (error) {
        const { errorCodes, isErrorWithCode } = documentPicker;
        if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
        throw error;
      }
    },

    async readBundledFont(fileName) {
      // An Android asset is inside the APK and has no path.
      const copy = await allocateTemporaryFile(fileName);
      try {
        await fileSystem.cpAsset(`fonts/${fileName}`, copy.path);
        return await readBytes(copy.path);
      } finally {
        await copy.deleteFile();
      }
    },
  };
}
