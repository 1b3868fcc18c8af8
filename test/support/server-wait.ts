import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 25_000;

export async function waitUntil(description, isSatisfied) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`timed out waiting until ${description}`);
    await sleep(5);
  }
}
