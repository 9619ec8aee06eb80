// The built-ins that the app's engine has and Hermes 0.12 lacks.
import { TextDecoder, TextEncoder } from 'text-encoding-utf-8';

Object.assign(globalThis, { TextDecoder, TextEncoder });

for (const prototype of [Array.prototype, Uint8Array.prototype]) {
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
