const TIME_SLICE_MS = 25;

export const yieldToEventLoop = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));

/**
 * Returns a function to await between units of background work. It yields to
 * the event loop once `TIME_SLICE_MS` has passed since the previous yield.
 */
export const createYielder = (): (() => Promise<void>) => {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
  };
};
