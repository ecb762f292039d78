import type {Participant} from '../domain/roles';
import type {Unsubscribe} from './Unsubscribe';

export interface RemoteStore {
  /** Emits the server's participants of a project that the user owns. */
  subscribeToParticipants(
    projectId: string,
    onParticipants: (participants: Participant[]) => void,
    onError: (error: unknown) => void,
  ): Unsubscribe;
}
