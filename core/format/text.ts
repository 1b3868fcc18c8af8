/** "1 night", "3 nights". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "+0.25", "−0.10", "0.00". A value that rounds to zero has no sign. */
export function formatSigned(value: number, decimals: number): string {
  const magnitude = Math.abs(value).toFixed(decimals);
  if (Number(magnitude) === 0) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** "a", "a and b", "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "27–31", or "28" when both ends are equal. */
export function formatNumberRange(min: number, max: number): string {
  return min === max ? String(min) : `${min}–${max}`;
}
