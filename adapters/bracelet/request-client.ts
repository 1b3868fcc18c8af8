import { Buffer } from 'buffer';
import { BraceletError, type BraceletErrorCode } from '../../app/ports/bracelet';
import { encodeFrames, FrameAssembler, getRequestId, type Message } from './protocol/framing';
import { MIN_MTU } from './protocol/gatt-profile';
import { OPCODES, STATUSES } from './protocol/payloads';
import { applyTimeout } from './timeout';

const MAX_ATTEMPTS = 3;
const HANDSHAKE_INTERVAL_MS = 500;

const STATUS_ERROR_CODES: Record<number, BraceletErrorCode> = {
  [STATUSES.NOT_OWNER]: 'not_owner',
  [STATUSES.NOT_IN_PAIRING_MODE]: 'not_found',
};

type Command = keyof typeof OPCODES;

export interface FrameTransport {
  writeFrame(frame: Buffer): Promise<void>;
  monitorFrames(onFrame: (frame: Buffer) => void, onError: (error: BraceletError) => void): void;
}

interface PendingRequest {
  request: Message;
  assembler: FrameAssembler;
  resendTimer?: ReturnType<typeof setTimeout>;
  resolve(response: Message | 'corrupt'): void;
  reject(error: unknown): void;
}

/** Matches responses to requests, one at a time, and repeats a request after corruption. */
export class RequestClient {
  private lastRequestId = 0;
  private pending: PendingRequest | null = null;

  constructor(private readonly transport: FrameTransport) {
    transport.monitorFrames(
      (frame) => this.receiveFrame(frame),
      (error) => this.pending?.reject(error),
    );
  }

  /** Resolves with the payload of the response. */
  async sendRequest(command: Command, payload: Buffer = Buffer.alloc(0)): Promise<Buffer> {
    for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
      const response = await this.exchangeMessages(OPCODES[command], payload);
      if (response === 'corrupt' || response.code === STATUSES.CORRUPT_REQUEST) continue;
      if (response.code === STATUSES.OK) return response.payload;
      const errorCode = STATUS_ERROR_CODES[response.code] ?? 'invalid_response';
      throw new BraceletError(errorCode, `${command} failed with status ${response.code}`);
    }
    throw new BraceletError('invalid_response', `${command} was corrupt ${MAX_ATTEMPTS} times`);
  }

  private async exchangeMessages(code: number, payload: Buffer): Promise<Message | 'corrupt'> {
    this.lastRequestId = (this.lastRequestId + 1) % 256;
    const request = { requestId: this.lastRequestId, code, payload };
    const response = new Promise<Message | 'corrupt'>((resolve, reject) => {
      this.pending = { request, assembler: new FrameAssembler(), resolve, reject };
      this.writeRequest(this.pending).catch(reject);
    });
    try {
      return await applyTimeout(response);
    } finally {
      clearTimeout(this.pending?.resendTimer);
      this.pending = null;
    }
  }

  private async writeRequest(pending: PendingRequest): Promise<void> {
    // Requests are short, so framing them for MIN_MTU saves tracking the negotiated MTU.
    for (const frame of encodeFrames(pending.request, MIN_MTU)) {
      await this.transport.writeFrame(frame);
      if (this.pending !== pending) return;
    }
    // ble-plx gives no signal that notifications are enabled, so the first response can be lost.
    if (pending.request.code === OPCODES.HELLO || pending.request.code === OPCODES.BIND) {
      pending.resendTimer = setTimeout(() => {
        this.writeRequest(pending).catch(pending.reject);
      }, HANDSHAKE_INTERVAL_MS);
    }
  }

  private receiveFrame(frame: Buffer): void {
    // A frame with another id is the remainder of a response that was already refused.
    if (!this.pending || getRequestId(frame) !== this.pending.request.requestId) return;
    const result = this.pending.assembler.addFrame(frame);
    if (result !== 'incomplete') this.pending.resolve(result);
  }
}
