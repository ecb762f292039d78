/** Makes the asynchronous methods of a fake reject or wait. */
export interface FaultInjector<Method extends string> {
  /** Rejects every call of `method` until `clear`. */
  failCalls(method: Method, error?: Error): void;
  failNextCall(method: Method, error?: Error): void;
  delayCalls(method: Method, delayMs: number): void;
  /** Suspends the calls of `method` until the returned function is called. */
  suspendCalls(method: Method): () => void;
  clear(): void;
  /** Awaited by the fake at the start of `method`. */
  applyFaults(method: Method): Promise<void>;
}

export const createFaultInjector = <Method extends string>(
  createError = (method: Method) => new Error(`Injected failure of ${method}`),
): FaultInjector<Method> => {
  const failures = new Map<Method, {error: Error; isOneShot: boolean}>();
  const waits = new Map<Method, () => Promise<void>>();
  return {
    failCalls(method, error = createError(method)) {
      failures.set(method, {error, isOneShot: false});
    },
    failNextCall(method, error = createError(method)) {
      failures.set(method, {error, isOneShot: true});
    },
    delayCalls(method, delayMs) {
      waits.set(
        method,
        () => new Promise(resolve => setTimeout(resolve, delayMs)),
      );
    },
    suspendCalls(method) {
      let resumeCalls = (): void => undefined;
      const resumption = new Promise<void>(resolve => {
        resumeCalls = resolve;
      });
      waits.set(method, () => resumption);
      return resumeCalls;
    },
    clear() {
      failures.clear();
      waits.clear();
    },
    async applyFaults(method) {
      await waits.get(method)?.();
      const failure = failures.get(method);
      if (failure?.isOneShot) {
        failures.delete(method);
      }
      if (failure) {
        throw failure.error;
      }
    },
  };
};
