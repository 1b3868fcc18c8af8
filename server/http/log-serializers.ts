/**
 * Keeps an error's type, code and stack frames. Its message and other properties are dropped,
 * because PostgreSQL, SMTP servers and JSON.parse quote their input there.
 */
export function serializeError(error: Error & { code?: unknown }) {
  const stack = error.stack ?? '';
  const frames = stack.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  return { type: error.name, code: error.code, message: '[redacted]', stack: frames.join('\n') };
}

/** Drops the URL, the headers and the client's address. */
export function serializeRequest({ method }: { method: string }) {
  return { method };
}
