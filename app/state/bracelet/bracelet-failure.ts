import { BraceletError, type BraceletErrorCode } from '../../ports/bracelet';

export type BraceletFailure =
  BraceletErrorCode | 'firmware_outdated' | 'not_paired' | 'save_failed';

/** An error outside the port's contract is reported as a lost connection, which offers a retry. */
export function toBraceletFailure(error: unknown): BraceletFailure {
  return error instanceof BraceletError ? error.code : 'disconnected';
}
