import {useCallback} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ListRow} from '../../components/ListRow';
import type {Project} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {formatClip} from '../../domain/takeLabels';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRefusedRefs} from '../../store/syncStatus';
import {loadRefusedRows} from '../../store/unsyncedTakeThunks';
import {useServerData} from '../shell/useServerData';
import {messages} from './messages';

const MAX_ROW_COUNT = 5;

interface RefusedChangesProps {
  project: Project;
}

/** Names the first refused changes of `project`; renders nothing without any. */
export const RefusedChanges: FC<RefusedChangesProps> = ({project}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const refs = useAppSelector(state => selectRefusedRefs(state, project.id));
  const [result] = useServerData(
    useCallback(
      () => dispatch(loadRefusedRows(project.id, refs.slice(0, MAX_ROW_COUNT))),
      [dispatch, project.id, refs],
    ),
  );
  const rows = result.status === 'loaded' ? result.data : [];
  return rows.map(({table, row}) => (
    <ListRow
      key={`${table}/${row.id}`}
      title={
        table === 'takes'
          ? formatMessage(messages.refusedTake, {
              slate: formatSlateLabel(row),
              clip: formatClip(row.clipNumber),
            })
          : formatMessage(messages.refusedRow, {table})
      }
      subtitle={project.name}
      value={formatMessage(messages.refusedTag)}
    />
  ));
};
