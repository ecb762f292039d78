import noop from 'lodash/noop';
import type {Participant} from '../../domain/roles';
import {ServerError} from '../../domain/serverApi';
import type {RemoteStore} from '../../services/RemoteStore';
import {createObservableValue} from './observableValue';

export interface FakeRemoteStore extends RemoteStore {
  setParticipants(participants: Participant[]): void;
}

const rejectAsOffline = (): Promise<never> =>
  Promise.reject(
    new ServerError('unreachable', 'The fake remote store is offline'),
  );

/** A server that is never reached: every change stays pending. */
export const createFakeRemoteStore = (): FakeRemoteStore => {
  const participants = createObservableValue<Participant[]>([]);
  return {
    setParticipants: participants.setValue,
    writeRows: rejectAsOffline,
    fetchProjects: rejectAsOffline,
    fetchVersion: rejectAsOffline,
    fetchRows: rejectAsOffline,
    fetchRollTakes: rejectAsOffline,
    countRows: rejectAsOffline,
    subscribeToRows: () => noop,
    subscribeToProject: () => noop,
    reconnect: () => Promise.resolve(),
    subscribeToParticipants: (projectId, onParticipants) =>
      participants.subscribe(all =>
        onParticipants(all.filter(item => item.projectId === projectId)),
      ),
  };
};
