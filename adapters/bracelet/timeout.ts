import { BraceletError } from '../../app/ports/bracelet';

export const REQUEST_TIMEOUT_MS = 15_000;

/** For a step that waits on the user's answer to a system permission or bonding dialog. */
export const DIALOG_TIMEOUT_MS = 60_000;

/** Settles as `operation` does, or rejects with the code "timeout" after `timeoutMs`. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new BraceletError('timeout', `no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
