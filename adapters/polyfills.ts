import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';

// fontkit, which embeds the fonts of a PDF, needs these two globals and Hermes does not guarantee
// them. It decodes ASCII and UTF-16BE, so a UTF-8-only TextDecoder is not enough.
Object.assign(globalThis, { TextDecoder, structuredClone });
