export const SEED = Number(process.env.SEED ?? 1);

/** `npm test` runs the short size of each fault test, and `npm run test:faults` the full size. */
export function selectSize(shortSize, fullSize) {
  return process.env.FAULT_SCALE === 'full' ? fullSize : shortSize;
}
