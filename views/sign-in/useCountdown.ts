import {useEffect, useState} from 'react';

/** Whole seconds left of `durationMs`; correct after time in the background. */
export const useCountdown = (
  durationMs: number,
): [remainingSeconds: number, restart: () => void] => {
  const [now, setNow] = useState(Date.now);
  const [startTime, setStartTime] = useState(now);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((startTime + durationMs - now) / 1000),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  const restartCountdown = (): void => {
    const time = Date.now();
    setNow(time);
    setStartTime(time);
  };
  return [remainingSeconds, restartCountdown];
};
