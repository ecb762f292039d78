import type {TableRow} from '../../domain/rows';
import {requireSession} from '../../store/sessionHolder';
import type {AppThunk} from '../../store/types';
import {mergeServerRows} from '../../sync/mergeRows';

/** Stores rows as if pulled: unchanged and not pending. The project row comes first. */
export const seedServerRows =
  (projectId: string, rows: readonly TableRow[]): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {sessionHolder}) =>
    mergeServerRows(requireSession(sessionHolder).rowStore, projectId, rows);
