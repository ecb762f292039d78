import type {Participant} from '../../domain/roles';
import type {RemoteStore} from '../../services/RemoteStore';
import {createObservableValue} from './observableValue';

export interface FakeRemoteStore extends RemoteStore {
  setParticipants(participants: Participant[]): void;
}

export const createFakeRemoteStore = (): FakeRemoteStore => {
  const participants = createObservableValue<Participant[]>([]);
  return {
    setParticipants: participants.setValue,
    subscribeToParticipants: (projectId, onParticipants) =>
      participants.subscribe(all =>
        onParticipants(all.filter(item => item.projectId === projectId)),
      ),
  };
};
