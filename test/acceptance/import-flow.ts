export async function openImport(phone) {
  await phone.openTab('Settings');
  await phone.tapButton('Import your history');
}

/** `content` is a string or a Buffer. */
export async function chooseFile(phone, content) {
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
export async function importFile(phone, content) {
  await openImport(phone);
  await chooseFile(phone, content);
  await phone.tapButton('Import');
  await phone.tapButton('Done');
  await phone.openTab('Today');
}
