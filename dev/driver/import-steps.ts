import type { Phone } from './phone';

export async function openImport(phone: Phone): Promise<void> {
  await phone.openTab('Settings');
  await phone.tapButton('Import your history');
}

export async function chooseFile(phone: Phone, content: string | Buffer): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a file');
  const file = {
    name: 'history',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  };
  await (await fileChooser).setFiles(file);
}

/** Starts on any tab and ends on Today. */
export async function importFile(phone: Phone, content: string | Buffer): Promise<void> {
  await openImport(phone);
  await chooseFile(phone, content);
  await phone.tapButton('Import');
  await phone.tapButton('Done');
  await phone.openTab('Today');
}
