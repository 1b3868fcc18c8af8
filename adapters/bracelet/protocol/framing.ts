import { Buffer } from 'buffer';
import CRC32 from 'crc-32';
import { ATT_HEADER_BYTES } from './gatt-profile';

export interface Message {
  requestId: number;
  /** The opcode of a request, or the status of a response. */
  code: number;
  payload: Buffer;
}

const MAX_ATTRIBUTE_BYTES = 512;
const FRAME_HEADER_BYTES = 2;
const MESSAGE_HEADER_BYTES = 3;
const CHECKSUM_BYTES = 4;
const LAST_FRAME_FLAG = 0x80;
const SEQUENCE_MASK = 0x7f;

function computeChecksum(requestId: number, body: Uint8Array): number {
  return CRC32.buf(Uint8Array.of(requestId, ...body)) >>> 0;
}

function encodeMessage({ requestId, code, payload }: Message): Buffer {
  const checksumOffset = MESSAGE_HEADER_BYTES + payload.length;
  const bytes = Buffer.alloc(checksumOffset + CHECKSUM_BYTES);
  bytes.writeUInt8(code, 0);
  bytes.writeUInt16LE(payload.length, 1);
  bytes.set(payload, MESSAGE_HEADER_BYTES);
  const checksum = computeChecksum(requestId, bytes.subarray(0, checksumOffset));
  bytes.writeUInt32LE(checksum, checksumOffset);
  return bytes;
}

function decodeMessage(requestId: number, bytes: Buffer): Message | 'corrupt' {
  const checksumOffset = bytes.length - CHECKSUM_BYTES;
  if (checksumOffset < MESSAGE_HEADER_BYTES) return 'corrupt';
  if (bytes.readUInt16LE(1) !== checksumOffset - MESSAGE_HEADER_BYTES) return 'corrupt';
  const checksum = computeChecksum(requestId, bytes.subarray(0, checksumOffset));
  if (bytes.readUInt32LE(checksumOffset) !== checksum) return 'corrupt';

  const payload = Buffer.from(bytes.subarray(MESSAGE_HEADER_BYTES, checksumOffset));
  return { requestId, code: bytes.readUInt8(0), payload };
}

export function encodeFrames(message: Message, mtu: number): Buffer[] {
  const bytes = encodeMessage(message);
  const fragmentSize = Math.min(mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES) - FRAME_HEADER_BYTES;
  const frameCount = Math.ceil(bytes.length / fragmentSize);
  return Array.from({ length: frameCount }, (_, sequence) => {
    const control = sequence === frameCount - 1 ? sequence | LAST_FRAME_FLAG : sequence;
    const fragment = bytes.subarray(sequence * fragmentSize, (sequence + 1) * fragmentSize);
    return Buffer.from([message.requestId, control, ...fragment]);
  });
}

export function getRequestId(frame: Buffer): number | undefined {
  return frame[0];
}

/** Reassembles frames into messages. A frame with sequence 0 always starts a new message. */
export class FrameAssembler {
  private fragments: Uint8Array[] = [];

  addFrame(frame: Buffer): Message | 'incomplete' | 'corrupt' {
    const [requestId, control] = frame;
    if (requestId === undefined || control === undefined) return 'corrupt';
    const sequence = control & SEQUENCE_MASK;
    if (sequence === 0) this.fragments = [];
    if (sequence !== this.fragments.length) return 'corrupt';

    this.fragments.push(frame.subarray(FRAME_HEADER_BYTES));
    if ((control & LAST_FRAME_FLAG) === 0) return 'incomplete';
    return decodeMessage(requestId, Buffer.concat(this.fragments));
  }
}
