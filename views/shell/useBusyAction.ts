import {useRef, useState} from 'react';
import {useAction} from './useAction';
import type {RunAction} from './useAction';

/** `useAction` with a busy flag. A call made while one is running is ignored. */
export const useBusyAction = (): [isBusy: boolean, runAction: RunAction] => {
  const runAction = useAction();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the state update has rendered.
  const isRunning = useRef(false);

  const runExclusively: RunAction = async (action, options) => {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setIsBusy(true);
    const hasSucceeded = await runAction(action, options);
    isRunning.current = false;
    setIsBusy(false);
    return hasSucceeded;
  };
  return [isBusy, runExclusively];
};
