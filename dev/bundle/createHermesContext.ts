import {randomBytes} from 'node:crypto';
import vm from 'node:vm';

/** Removes what V8 has and Hermes lacks, and adds what React Native defines. */
const SET_UP_GLOBALS = `
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry']) {
    delete globalThis[name];
  }
  for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'supportedValuesOf']) {
    delete Intl[name];
  }
  delete Array.prototype.toSorted;
  delete Object.groupBy;
  delete Map.groupBy;

  globalThis.window = globalThis.self = globalThis.global = globalThis;
  globalThis.navigator = {product: 'ReactNative'};
  globalThis.HermesInternal = {};
  globalThis.TextEncoder = class {
    encode(text = '') {
      return Uint8Array.from(hostEncodeText(text));
    }
  };
`;

const NATIVE_MODULES: Record<string, object> = {
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) =>
      randomBytes(byteCount).toString('base64'),
  },
};

/**
 * A V8 context with the globals of Hermes: no `crypto`, `TextDecoder`,
 * `structuredClone`, `Buffer` or `Intl.PluralRules`.
 */
export const createHermesContext = (): vm.Context => {
  const context = vm.createContext({
    atob,
    btoa,
    clearTimeout,
    console,
    performance: {now: () => performance.now()},
    queueMicrotask,
    setImmediate,
    setTimeout,
    hostEncodeText: (text: string) => Buffer.from(text),
    RN$Bridgeless: true,
    __turboModuleProxy: (name: string) => NATIVE_MODULES[name],
    nativeModuleProxy: NATIVE_MODULES,
  });
  vm.runInContext(SET_UP_GLOBALS, context);
  return context;
};
