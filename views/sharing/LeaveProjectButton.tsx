import type {FC} from 'react';
import {useIntl} from 'react-intl';
import type {ProjectParams} from '../../services/RouteParams';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProject} from '../../store/rowSelectors';
import {leaveProject} from '../../store/sharingThunks';
import {ConfirmedActionButton} from '../shell/ConfirmedActionButton';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

export const LeaveProjectButton: FC<ProjectParams> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showSuccess} = useNotice();
  const projectName = useAppSelector(
    state => selectProject(state, projectId)?.name,
  );

  const confirmLeaving = async (): Promise<void> => {
    await dispatch(leaveProject(projectId));
    showSuccess(formatMessage(messages.left, {projectName}));
  };

  return (
    <ConfirmedActionButton
      label={formatMessage(messages.leave)}
      confirmTitle={formatMessage(messages.leaveTitle, {projectName})}
      confirmMessage={formatMessage(messages.leaveMessage)}
      action={confirmLeaving}
    />
  );
};
