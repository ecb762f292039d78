import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {acceptInvite} from '../../store/inviteThunks';
import {selectDownloadProgress} from '../../store/syncStatus';
import {useAction} from '../shell/useAction';
import {useNavigation} from '../shell/useNavigation';
import {useServerData} from '../shell/useServerData';
import {useShowProject} from '../shell/useShowProject';
import {InviteFailure} from './InviteFailure';
import {messages} from './messages';

interface InviteProgressProps {
  token: string;
}

export const InviteProgress: FC<InviteProgressProps> = ({token}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showProject = useShowProject();
  const runAction = useAction();
  const [joinedProjectId, setJoinedProjectId] = useState<string | null>(null);
  const download = useAppSelector(state =>
    joinedProjectId === null
      ? undefined
      : selectDownloadProgress(state, joinedProjectId),
  );
  const [result, retry] = useServerData(
    useCallback(
      () => dispatch(acceptInvite(token, setJoinedProjectId)),
      [dispatch, token],
    ),
  );

  const finish = useEffectEvent(async (projectId: string) => {
    await navigation.close();
    await runAction(() => showProject(projectId));
  });
  useEffect(() => {
    if (result.status === 'loaded') {
      finish(result.data);
    }
  }, [result]);

  return (
    <Screen>
      {result.status === 'failed' ? (
        <InviteFailure error={result.error} onRetry={retry} />
      ) : (
        <LoadingState
          label={formatMessage(messages.accepting)}
          fraction={download && download.pulledCount / download.totalCount}
        />
      )}
    </Screen>
  );
};
