import sumBy from 'lodash/sumBy';
import type {LibraryTable} from '../domain/library';
import type {Take} from '../domain/rows';
import type {LibraryRowKey} from './libraryThunks';
import {
  selectLiveRows,
  selectRollGroups,
  selectTakesByDay,
} from './rowSelectors';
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
    : sumBy(
        Object.values(selectTakesByDay(state, projectId)),
        takes =>
          takes.filter(take => TAKE_REFERENCE_TESTS[table](take, id)).length,
      );

export const selectLibraryCounts = (
  state: RootState,
  projectId: string,
): Record<LibraryTable, number> => {
  const countRows = (table: LibraryTable): number =>
    selectLiveRows(state, projectId, table).length;
  return {
    lenses: countRows('lenses'),
    filters: countRows('filters'),
    luts: countRows('luts'),
    crew: countRows('crew'),
  };
};
