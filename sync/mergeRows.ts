import chunk from 'lodash/chunk';
import type {TableRow} from '../domain/rows';
import {createYielder} from '../helpers/yieldToEventLoop';
import {ROWS_PER_TRANSACTION} from './RowStore';
import type {RowStore} from './RowStore';
import {applyPulledRow, getRowRef} from './storedRow';

/** Stores rows that came from the server; the newest version of each wins. */
export const mergeServerRows = async (
  rowStore: RowStore,
  projectId: string,
  tableRows: readonly TableRow[],
): Promise<void> => {
  const yieldIfDue = createYielder();
  for (const pulledRows of chunk(tableRows, ROWS_PER_TRANSACTION)) {
    await rowStore.transact(projectId, async transaction => {
      await transaction.loadRows(pulledRows.map(getRowRef));
      for (const pulled of pulledRows) {
        const ref = getRowRef(pulled);
        transaction.setRow(
          ref,
          applyPulledRow(transaction.getRow(ref), pulled),
        );
      }
    });
    await yieldIfDue();
  }
};
