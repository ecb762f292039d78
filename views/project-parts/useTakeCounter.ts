import {selectTakeCounts, sumTakeCounts} from '../../store/projectTakeCounts';
import type {TakeParentTable} from '../../store/projectTakeCounts';
import {selectTakeLoadProgress} from '../../store/rowSelectors';
import {useVisibleSelector} from '../shell/useVisibleSelector';

/** Counts the takes of a row group; `null` while takes are still loading. */
export type CountTakes = (rowIds: readonly string[]) => number | null;

export const useTakeCounter = (
  projectId: string,
  table: TakeParentTable,
): CountTakes => {
  const counts = useVisibleSelector(state =>
    table === 'days' || selectTakeLoadProgress(state, projectId).isComplete
      ? selectTakeCounts(state, projectId, table)
      : null,
  );
  return rowIds => counts && sumTakeCounts(counts, rowIds);
};
