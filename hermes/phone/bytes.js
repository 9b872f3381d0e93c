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
