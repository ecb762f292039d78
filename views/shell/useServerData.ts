import {useCallback, useEffect, useState} from 'react';

export type ServerData<Data> =
  | {status: 'loading'}
  | {status: 'loaded'; data: Data}
  | {status: 'failed'; error: unknown};

/** Runs the memoised `load` on mount and on `reload`, ignoring stale results. */
export const useServerData = <Data>(
  load: () => Promise<Data>,
): [result: ServerData<Data>, reload: () => void] => {
  const [result, setResult] = useState<ServerData<Data>>({status: 'loading'});
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      data => isCurrent && setResult({status: 'loaded', data}),
      (error: unknown) => isCurrent && setResult({status: 'failed', error}),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, requestCount]);

  const reload = useCallback(() => {
    setResult(previous =>
      previous.status === 'loaded' ? previous : {status: 'loading'},
    );
    setRequestCount(count => count + 1);
  }, []);
  return [result, reload];
};
