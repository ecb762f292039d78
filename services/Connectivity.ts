import type {Unsubscribe} from './Unsubscribe';

export interface Connectivity {
  /**
   * Calls `listener` with the current state and on each change. A connected
   * network can still have no route to the server.
   */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}
