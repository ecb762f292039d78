import {useIntl} from 'react-intl';
import type {TakeParentTable} from '../../store/projectTakeCounts';
import {messages} from './messages';
import {useTakeCounter} from './useTakeCounter';

/** Formats the take count of a row group; `undefined` while takes are loading. */
export const useTakeCountLabel = (
  projectId: string,
  table: TakeParentTable,
): ((rowIds: readonly string[]) => string | undefined) => {
  const {formatMessage} = useIntl();
  const countTakes = useTakeCounter(projectId, table);
  return rowIds => {
    const count = countTakes(rowIds);
    return count === null
      ? undefined
      : formatMessage(messages.takeCount, {count});
  };
};
