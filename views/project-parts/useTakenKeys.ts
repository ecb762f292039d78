import type {RowGroups} from '../../domain/rowGroups';
import {isLiveRow} from '../../domain/rows';
import type {BaseRow} from '../../domain/rows';
import type {TakeParentTable} from '../../store/projectTakeCounts';
import {useTakeCounter} from './useTakeCounter';

/**
 * The unique keys that the row `rowId` may not have. A new row may reuse the
 * key of a deleted group, which brings that group's takes back. An existing row
 * may not, since the takes of two groups could never be told apart again.
 */
export const useTakenKeys = (
  projectId: string,
  table: TakeParentTable,
  groups: RowGroups<BaseRow>,
  rowId: string,
): string[] => {
  const countTakes = useTakeCounter(projectId, table);
  const ownGroup = groups.byRowId[rowId];
  return groups.all
    .filter(group => group !== ownGroup)
    .filter(
      ({row, ids}) => isLiveRow(row) || (ownGroup && countTakes(ids) !== 0),
    )
    .map(({key}) => key);
};
