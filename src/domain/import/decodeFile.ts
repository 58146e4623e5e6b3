import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { MAX_IMPORT_BYTES } from '../limits';
import { type BinaryFormat, FileRefusedError } from './refusal';

const SIGNATURE_LENGTH = 12;
const SAMPLE_LENGTH = 1_000;
const MAX_CONTROL_CHARACTER_SHARE = 0.05;

/* eslint-disable no-control-regex -- These patterns match binary data. */
const SIGNATURES: [BinaryFormat, RegExp][] = [
  ['spreadsheet', /^(PK\x03\x04|\xd0\xcf\x11\xe0)/],
  ['image', /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|\0[^]{3}ftyp)/],
  ['pdf', /^%PDF-/],
];
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1f]/g;
/* eslint-enable no-control-regex */

/** Call it before reading the file, so that an oversized one is never loaded. */
export function checkFileSize(byteCount: number, maxByteCount = MAX_IMPORT_BYTES): void {
  if (byteCount > maxByteCount) {
    throw new FileRefusedError({ code: 'tooLarge', limit: maxByteCount / 1024 ** 2 });
  }
}

/** Returns the text of a file, and refuses an empty or binary one. */
export function decodeFile(bytes: Uint8Array): string {
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const format = SIGNATURES.find(([, pattern]) => pattern.test(signature))?.[0];
  if (format) {
    throw new FileRefusedError({ code: format });
  }
  const text = legacyHookDecode(bytes, 'utf-8');
  if (!/\S/.test(text)) {
    throw new FileRefusedError({ code: 'empty' });
  }
  const sample = text.slice(0, SAMPLE_LENGTH);
  const controlCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  if (controlCount > sample.length * MAX_CONTROL_CHARACTER_SHARE) {
    throw new FileRefusedError({ code: 'binary' });
  }
  return text;
}

/** Gives `text` LF line ends and composed accents, and drops U+FEFF and NUL, which the server rejects. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replaceAll('\0', '')
    .replaceAll('\uFEFF', '')
    .normalize();
}
