/**
 * Loads the text decoder as a phone does, without Node's `Buffer`. With `Buffer` present it takes
 * Expo's UTF-8-only `TextDecoder` for Node's, and throws.
 */
export function loadPhoneDecoder(): void {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    require('@exodus/bytes/encoding.js');
  } finally {
    Object.assign(globalThis, { Buffer });
  }
}
