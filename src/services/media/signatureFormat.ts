/** A signature is an SVG path in a fixed box, stored as ASCII JSON in a `.sig` file. */
import { z } from 'zod';

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;

const signatureSchema = z.object({
  format: z.literal('putlog-signature'),
  version: z.literal(1),
  path: z.string().regex(/^[ML\d .,-]*$/),
});

export function encodeSignature(path: string): Uint8Array {
  const text = JSON.stringify({ format: 'putlog-signature', version: 1, path });
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Returns the SVG path. Throws if `bytes` is not a signature file. */
export function decodeSignature(bytes: Uint8Array): string {
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return signatureSchema.parse(JSON.parse(text)).path;
}
