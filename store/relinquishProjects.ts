import {requireSession} from './sessionHolder';
import type {AppThunk} from './types';

/**
 * Sends a request that ends the user's access to `projectIds`. Sync can notice
 * that before the response arrives, and must not report it as a removal.
 */
export const relinquishProjects =
  (
    projectIds: readonly string[],
    sendRequest: () => Promise<unknown>,
  ): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, {sessionHolder}) => {
    const {expectedRemovalIds} = requireSession(sessionHolder);
    projectIds.forEach(id => expectedRemovalIds.add(id));
    try {
      await sendRequest();
    } catch (error) {
      projectIds.forEach(id => expectedRemovalIds.delete(id));
      throw error;
    }
  };
