import type { Files, OutgoingFile, PickedFile } from '../../../app/ports/files';
import type { ShowSystemDialog } from '../../stand-ins/system-dialog';
import { readFont } from '../fonts';

function downloadFile({ name, mimeType, bytes }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its file chooser is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** The share sheet offers a download, and the file picker is the browser's. */
export function createBrowserFiles(showDialog: ShowSystemDialog): Files {
  return {
    async shareFile(file) {
      const isConfirmed = await showDialog({
        title: 'Share',
        message: `${file.name} (${Math.ceil(file.bytes.length / 1000)} kB)`,
        confirmLabel: 'Save to files',
        cancelLabel: 'Cancel',
      });
      if (!isConfirmed) return 'cancelled';
      downloadFile(file);
      return 'shared';
    },
    pickFile,
    readBundledFont: readFont,
  };
}
