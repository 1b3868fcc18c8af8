import { Buffer } from 'buffer';
import fc from 'fast-check';
import { decodeAdvertisement, isAdvertisedBy } from './advertisement';
import { encodeFrames, FrameAssembler } from './framing';
import { deriveOwnerKey } from './owner-key';
import {
  decodeNightList,
  encodeHandshake,
  encodeNightId,
  encodeSettings,
  OPCODES,
} from './payloads';

const OWNER_KEY = 'f925bc7312ecba6f9f030dd6d9ce2554';

function parseHex(text) {
  return Buffer.from(text.replaceAll(' ', ''), 'hex');
}

function assembleFrames(frames) {
  const assembler = new FrameAssembler();
  return frames.map((frame) => assembler.addFrame(frame)).find((result) => result !== 'incomplete');
}

// The expected bytes were computed independently, with Python's zlib, struct and hmac modules.
describe('the test vectors in docs/bracelet-protocol.md', () => {
  test('match the owner key', () => {
    const target = { serial: 'BR-00A1', ownerId: '0b9f6c1e-3d52-4e7a-8c44-5a1d2f7e9b30' };
    expect(deriveOwnerKey(target)).toBe(OWNER_KEY);
  });

  test('match the pairing advertisement', () => {
    const advertisement = decodeAdvertisement(parseHex('01 52 42 52 2d 30 30 41 31'));
    expect(advertisement.bracelet).toEqual({ serial: 'BR-00A1', batteryPct: 82 });
  });

  test('match the private advertisement', () => {
    const advertisement = decodeAdvertisement(parseHex('02 01 02 03 04 94 9f 03 46'));
    expect(isAdvertisedBy(advertisement, 'BR-00A1', OWNER_KEY)).toBe(true);
  });

  test('match the HELLO request', () => {
    const request = { requestId: 1, code: OPCODES.HELLO, payload: encodeHandshake(OWNER_KEY) };
    expect(encodeFrames(request, 23)).toEqual([
      parseHex('01 00 01 11 00 01 f9 25 bc 73 12 ec ba 6f 9f 03 0d d6 d9 ce'),
      parseHex('01 81 25 54 67 cd 8a f6'),
    ]);
  });

  test('match the CONFIGURE request', () => {
    const payload = encodeSettings({
      now: Date.parse('2026-03-12T11:00:00Z'),
      timeZone: 'America/New_York',
      sleepWindow: { start: '20:00', end: '12:00' },
    });
    expect(encodeFrames({ requestId: 2, code: OPCODES.CONFIGURE, payload }, 23)).toEqual([
      parseHex('02 80 03 0a 00 b0 9c b2 69 10 ff b0 04 d0 02 58 5c 7d f3'),
    ]);
  });

  test('match the LIST_NIGHTS response', () => {
    const { payload } = assembleFrames([parseHex('03 80 00 06 00 2c 50 a8 02 8b 01 e6 44 84 a2')]);
    expect(decodeNightList(payload)).toEqual([
      { nightDate: '2026-03-12', validHours: 6.8, sleepMinutes: 395 },
    ]);
  });

  test('match the GET_NIGHT request', () => {
    const request = { requestId: 4, code: OPCODES.GET_NIGHT, payload: encodeNightId('2026-03-12') };
    expect(encodeFrames(request, 23)).toEqual([parseHex('04 80 05 02 00 2c 50 14 9e e0 1a')]);
  });
});

describe('framing', () => {
  const message = { requestId: 7, code: 0, payload: Buffer.from('0123456789'.repeat(6)) };

  test('round-trips any message at any MTU', () => {
    const payloads = fc
      .uint8Array({ maxLength: 2048, size: 'max' })
      .map((bytes) => Buffer.from(bytes));
    const messages = fc.record({ requestId: fc.nat(255), code: fc.nat(255), payload: payloads });
    const property = fc.property(messages, fc.integer({ min: 23, max: 517 }), (sent, mtu) => {
      expect(assembleFrames(encodeFrames(sent, mtu))).toEqual(sent);
    });
    fc.assert(property, { seed: 1 });
  });

  test('keeps a frame within the 512-byte attribute limit at MTU 517', () => {
    const [firstFrame] = encodeFrames({ ...message, payload: Buffer.alloc(600) }, 517);
    expect(firstFrame).toHaveLength(512);
  });

  test('refuses a changed digit', () => {
    const frames = encodeFrames(message, 23);
    frames[1][5] ^= 1;
    expect(assembleFrames(frames)).toBe('corrupt');
  });

  test('refuses reordered frames', () => {
    const [first, second, third, ...rest] = encodeFrames(message, 23);
    expect(assembleFrames([first, third, second, ...rest])).toBe('corrupt');
  });

  test('discards an unfinished message when a new one starts', () => {
    const frames = encodeFrames(message, 23);
    expect(assembleFrames([frames[0], frames[1], ...frames])).toEqual(message);
  });
});

test.each([
  ['no data', ''],
  ['an unknown mode', '07 52 42 52'],
  ['no serial', '01 52'],
  ['a battery level over 100', '01 65 42 52'],
  ['a slash in the serial', '01 52 42 2f 52'],
])('ignores an advertisement with %s', (_, hex) => {
  expect(decodeAdvertisement(parseHex(hex))).toBeNull();
});

test('refuses a night list with a partial entry', () => {
  expect(decodeNightList(Buffer.alloc(7))).toBeNull();
});
