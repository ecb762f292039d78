const cleanups: (() => Promise<void>)[] = [];

/** Runs `cleanup` after the current test. */
export const addTestCleanup = (cleanup: () => Promise<void>): void => {
  cleanups.push(cleanup);
};

/** Does not wait: a test can leave a storage call suspended for ever. */
export const startTestCleanups = (): void =>
  cleanups.splice(0).forEach(cleanup => cleanup());
