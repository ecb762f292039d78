import noop from 'lodash/noop';

export type RunSerially = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time. A rejection reaches only that task's caller. */
export const createSerialQueue = (): RunSerially => {
  let tail: Promise<void> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.then(noop, noop);
    return result;
  };
};
