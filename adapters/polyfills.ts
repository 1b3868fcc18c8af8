import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { deserialize, serialize } from '@ungap/structured-clone';

/** The package's default export calls the global if there is one, and so would call itself. */
function structuredClone(value: unknown): unknown {
  return deserialize(serialize(value));
}

// fontkit, which embeds the fonts of a PDF, needs these two globals and Hermes does not guarantee
// them. It decodes ASCII and UTF-16BE, so a UTF-8-only TextDecoder is not enough.
Object.assign(globalThis, { TextDecoder, structuredClone });
