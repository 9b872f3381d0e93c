/**
 * Built-ins that the phone's Hermes has and this older one lacks. Add nothing that the phone lacks.
 */

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

export function addBuiltIns() {
  for (const { prototype } of [Array, String]) {
    Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });
  }
}
