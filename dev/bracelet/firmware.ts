import { Buffer } from 'buffer';
import { ADVERTISING_MODES } from '../../adapters/bracelet/protocol/advertisement';
import {
  encodeFrames,
  FrameAssembler,
  getRequestId,
  type Message,
} from '../../adapters/bracelet/protocol/framing';
import { computeOwnerTag } from '../../adapters/bracelet/protocol/owner-key';
import {
  LIST_ENTRY_BYTES,
  OPCODES,
  PROTOCOL_VERSION,
  STATUSES,
} from '../../adapters/bracelet/protocol/payloads';
import { toDay, toIsoDate } from '../../core/time/day';
import { recountShortNights, type StoredNight } from './night-memory';
import {
  INITIAL_SIMULATOR_STATE,
  type SimulatorState,
  type SimulatorStore,
} from './simulator-state';

const PAYLOAD_LENGTHS: Record<number, number> = {
  [OPCODES.HELLO]: 17,
  [OPCODES.BIND]: 17,
  [OPCODES.CONFIGURE]: 10,
  [OPCODES.LIST_NIGHTS]: 0,
  [OPCODES.GET_NIGHT]: 2,
};

type Response = Omit<Message, 'requestId'>;

function createResponse(status: keyof typeof STATUSES, payload = Buffer.alloc(0)): Response {
  return { code: STATUSES[status], payload };
}

function encodeListEntry({ record }: StoredNight): Buffer {
  const entry = Buffer.alloc(LIST_ENTRY_BYTES);
  entry.writeUInt16LE(toDay(record.nightDate), 0);
  entry.writeUInt16LE(Math.round(record.validHours * 100), 2);
  entry.writeUInt16LE(record.sleepMinutes ?? 0, 4);
  return entry;
}

export function encodeServiceData(state: SimulatorState, nonce: Uint8Array): Buffer {
  return state.ownerKey === null || state.isOnCharger
    ? Buffer.from([ADVERTISING_MODES.PAIRING, state.batteryPct, ...Buffer.from(state.serial)])
    : Buffer.from([ADVERTISING_MODES.PRIVATE, ...nonce, ...computeOwnerTag(state.ownerKey, nonce)]);
}

/** The bracelet's side of one connection. */
export class FirmwareSession {
  private readonly assembler = new FrameAssembler();
  private isAuthenticated = false;

  constructor(private readonly store: SimulatorStore) {}

  /** Returns the frames to notify, which is none until a request is complete. */
  receiveFrame(frame: Buffer): Buffer[] {
    const request = this.assembler.addFrame(frame);
    if (request === 'incomplete') return [];
    const response =
      request === 'corrupt' ? createResponse('CORRUPT_REQUEST') : this.handleRequest(request);
    const requestId = getRequestId(frame) ?? 0;
    return encodeFrames({ requestId, ...response }, this.store.getState().mtu);
  }

  private handleRequest({ code, payload }: Message): Response {
    if (payload.length !== PAYLOAD_LENGTHS[code]) return createResponse('UNSUPPORTED');
    if (code === OPCODES.HELLO || code === OPCODES.BIND) return this.handleHandshake(code, payload);
    if (!this.isAuthenticated) return createResponse('NOT_OWNER');
    if (code === OPCODES.CONFIGURE) return this.applySettings(payload);
    if (code === OPCODES.GET_NIGHT) return this.getNight(payload);
    return createResponse('OK', Buffer.concat(this.store.getState().nights.map(encodeListEntry)));
  }

  private handleHandshake(code: number, payload: Buffer): Response {
    if (payload.readUInt8(0) !== PROTOCOL_VERSION) return createResponse('UNSUPPORTED');
    const ownerKey = payload.toString('hex', 1);
    const state = this.store.getState();
    if (ownerKey !== state.ownerKey) {
      if (code === OPCODES.HELLO) return createResponse('NOT_OWNER');
      if (state.ownerKey !== null) {
        if (!state.isOnCharger) return createResponse('NOT_IN_PAIRING_MODE');
        this.store.setState({ nights: [], settings: INITIAL_SIMULATOR_STATE.settings });
      }
      this.store.setState({ ownerKey });
    }
    this.isAuthenticated = true;
    return createResponse('OK');
  }

  // The clock field is unused, because simulated sleeps arrive with their timestamps.
  private applySettings(payload: Buffer): Response {
    const settings = {
      utcOffsetMinutes: payload.readInt16LE(4),
      sleepWindow: { startMinute: payload.readUInt16LE(6), endMinute: payload.readUInt16LE(8) },
    };
    const nights = recountShortNights(this.store.getState().nights, settings);
    this.store.setState({ settings, nights });
    return createResponse('OK');
  }

  private getNight(payload: Buffer): Response {
    const { serial, nights } = this.store.getState();
    const nightDate = toIsoDate(payload.readUInt16LE(0));
    const night = nights.find(({ record }) => record.nightDate === nightDate);
    if (!night) return createResponse('UNKNOWN_NIGHT');
    return createResponse('OK', Buffer.from(JSON.stringify({ ...night.record, deviceId: serial })));
  }
}
