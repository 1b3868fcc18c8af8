export function generateDigits(length: number, radix: 10 | 16): string {
  const values = crypto.getRandomValues(new Uint32Array(length));
  return Array.from(values, (value) => (value % radix).toString(radix)).join('');
}

export function generateId(): string {
  return generateDigits(16, 16);
}
