/**
 * Bytes, as a string with one character for each. This VM has no Buffer or TextEncoder.
 */

export const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

const bitsOf = (value, count) => value.toString(2).padStart(count, '0');

export const bytesOf = (text) => unescape(encodeURIComponent(text));

export const toBase64 = (bytes) =>
  bytes
    .replace(/[^]/g, (byte) => bitsOf(byte.charCodeAt(0), 8))
    .replace(/.{1,6}/g, (bits) => BASE64[parseInt(bits.padEnd(6, '0'), 2)])
    .padEnd(Math.ceil(bytes.length / 3) * 4, '=');

export const fromBase64 = (digits) =>
  digits
    .replace(/./g, (digit) => (digit === '=' ? '' : bitsOf(BASE64.indexOf(digit), 6)))
    .replace(/.{1,8}/g, (bits) => (bits.length < 8 ? '' : String.fromCharCode(parseInt(bits, 2))));

/** Decodes UTF-8. `whenInvalid()` gives what stands for a sequence that is not. */
export const textOf = (bytes, whenInvalid) =>
  bytes.replace(/[\x80-\xFF][\x80-\xBF]*/g, (sequence) => {
    try {
      return decodeURIComponent(escape(sequence));
    } catch (error) {
      return whenInvalid();
    }
  });
