import {useCallback} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {LoadingState} from '../../components/LoadingState';
import {useAppDispatch} from '../../store/hooks';
import {selectReportDayIds} from '../../store/reportSelectors';
import {selectTakeLoadProgress} from '../../store/rowSelectors';
import {loadProjectTakes} from '../../store/rowThunks';
import {useServerData} from '../shell/useServerData';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {FileListMessage} from './FileListMessage';
import {messages} from './messages';

interface TakeLoaderProps {
  projectId: string;
}

/** Loads the selected days ahead of the others, and shows the progress. */
export const TakeLoader: FC<TakeLoaderProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const dayIds = useVisibleSelector(state =>
    selectReportDayIds(state, projectId),
  );
  const {loadedCount, totalCount} = useVisibleSelector(state =>
    selectTakeLoadProgress(state, projectId),
  );
  const [{status}, reload] = useServerData(
    useCallback(
      () => dispatch(loadProjectTakes(projectId, dayIds)),
      [dispatch, projectId, dayIds],
    ),
  );

  return status === 'failed' ? (
    <FileListMessage
      title={formatMessage(messages.loadFailedTitle)}
      message={formatMessage(messages.loadFailedMessage)}
      action={{label: formatMessage(messages.retry), onPress: reload}}
    />
  ) : (
    <LoadingState
      label={formatMessage(messages.loadingTakes)}
      fraction={dayIds.length > 1 ? loadedCount / totalCount : undefined}
    />
  );
};
