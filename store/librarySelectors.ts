import type {Take} from '../domain/rows';
import type {LibraryRowKey} from './libraryThunks';
import {selectAllTakes, selectRollGroups} from './rowSelectors';
import type {RootState} from './types';

const TAKE_REFERENCE_TESTS = {
  lenses: (take: Take, id: string) => take.lensId === id,
  filters: (take: Take, id: string) => take.filterIds.includes(id),
  luts: (take: Take, id: string) => take.lutId === id,
};

/** The loaded takes that refer to the row; for a crew member, the rolls. */
export const selectReferenceCount = (
  state: RootState,
  projectId: string,
  {table, id}: LibraryRowKey,
): number =>
  table === 'crew'
    ? selectRollGroups(state, projectId).live.filter(({row}) =>
        row.crewMemberIds.includes(id),
      ).length
    : selectAllTakes(state, projectId).filter(take =>
        TAKE_REFERENCE_TESTS[table](take, id),
      ).length;
