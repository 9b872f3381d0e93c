/**
 * Built-ins that the phone's Hermes has and this older one lacks. Add nothing that the phone lacks.
 */

import { fromBase64 } from './bytes';

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

export function addBuiltIns() {
  globalThis.atob = fromBase64;
  for (const { prototype } of [Array, String]) {
    Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });
  }
}
