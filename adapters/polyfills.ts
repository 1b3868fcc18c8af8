// fontkit, which embeds the fonts of a PDF, needs two globals that depend on the Hermes version.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

// Each polyfill calls the global if it found a built-in, so replacing one would recurse forever.
for (const [name, polyfill] of Object.entries({ TextDecoder, structuredClone })) {
  if (!(name in globalThis)) Object.assign(globalThis, { [name]: polyfill });
}
