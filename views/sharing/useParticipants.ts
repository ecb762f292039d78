import sortBy from 'lodash/sortBy';
import {useEffect, useState} from 'react';
import type {Participant} from '../../domain/roles';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectProjectRows} from '../../store/rowSelectors';
import type {ServerData} from '../shell/useServerData';

/** The invited and active participants, live from the server. */
export const useParticipants = (
  projectId: string,
): [participants: ServerData<Participant[]>, retry: () => void] => {
  const {remoteStore} = useServices();
  const [result, setResult] = useState<ServerData<Participant[]>>({
    status: 'loading',
  });
  const [retryCount, setRetryCount] = useState(0);
  // The rules deny the query until the project itself has been pushed.
  const isOnServer = useAppSelector(
    state => selectProjectRows(state, projectId).manifest.isOnServer,
  );

  useEffect(() => {
    if (!isOnServer) {
      return undefined;
    }
    return remoteStore.subscribeToParticipants(
      projectId,
      participants =>
        setResult({
          status: 'loaded',
          data: sortBy(
            participants.filter(({status}) => status !== 'removed'),
            ['status', 'email'],
          ),
        }),
      error => setResult({status: 'failed', error}),
    );
  }, [isOnServer, projectId, remoteStore, retryCount]);

  const retrySubscription = (): void => {
    setResult({status: 'loading'});
    setRetryCount(count => count + 1);
  };
  return [
    isOnServer ? result : {status: 'loaded', data: []},
    retrySubscription,
  ];
};
