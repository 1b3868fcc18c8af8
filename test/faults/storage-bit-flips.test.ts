import { createCipheriv, createDecipheriv, createHash } from 'node:crypto';
import { readFactEntries, writeFactEntries } from '../../app/state/persistence/fact-entries';
import { createMemoryStorage } from '../../dev/stand-ins/memory-storage';
import { buildNightEdit } from '../support/fact-builders';
import { SEED } from './fault-scale';

const BLOCK_SIZE = 16;
const CIPHER_ARGUMENTS = [
  'aes-256-cfb',
  createHash('sha256').update(String(SEED)).digest(),
  Buffer.alloc(BLOCK_SIZE),
];

/** Yields what MMKV's cipher reads for `text` at `fileOffset`, with each bit flipped in turn. */
function* generateCorruptReads(text, fileOffset) {
  const file = createCipheriv(...CIPHER_ARGUMENTS).update(' '.repeat(fileOffset) + text);
  for (let bitIndex = fileOffset * 8; bitIndex < file.length * 8; bitIndex += 1) {
    const corruptFile = Buffer.from(file);
    corruptFile[Math.floor(bitIndex / 8)] ^= 1 << (bitIndex % 8);
    yield createDecipheriv(...CIPHER_ARGUMENTS)
      .update(corruptFile)
      .toString('utf8', fileOffset);
  }
}

test.each([
  { ...buildNightEdit('2026-05-01', { sleepEnd: '2026-05-01T07:10:00+01:00' }), stamp: 0 },
  { kind: 'note', id: '2026-05-01/a', value: 'Slept badly after a late flight home.', stamp: 1234 },
])('no flipped bit on disk loads as a different $kind', (fact) => {
  const store = createMemoryStorage().openStore('account');
  writeFactEntries(store, [{ fact, isUnsent: true }]);
  const [key] = store.listKeys();
  const text = store.get(key);

  const loadedEntries = [];
  for (let fileOffset = 0; fileOffset < BLOCK_SIZE; fileOffset += 1) {
    for (const corruptText of generateCorruptReads(text, fileOffset)) {
      store.set(key, corruptText);
      loadedEntries.push(...readFactEntries(store).entries);
    }
  }
  expect(loadedEntries).toEqual([]);
});
