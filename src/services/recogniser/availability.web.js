const REQUIRED_GLOBALS = ['WebAssembly', 'Worker', 'OffscreenCanvas'];

export function isEngineAvailable() {
  return REQUIRED_GLOBALS.every((name) => name in globalThis);
}
