import Eye from 'lucide-react-native/icons/eye';
import Video from 'lucide-react-native/icons/video';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {LogContext} from '../../domain/logPosition';
import {buildSetupRows} from '../../domain/logSetup';
import type {SetupRow} from '../../domain/logSetup';
import {useAppDispatch} from '../../store/hooks';
import {setUpProject} from '../../store/logPositionThunks';
import {useBusyAction} from '../shell/useBusyAction';
import {useNavigation} from '../shell/useNavigation';
import {formatDay} from './logLabels';
import {messages} from './messages';

interface ProjectSetupStateProps {
  context: LogContext;
  canWrite: boolean;
}

/** Log in a project that lacks a camera, a roll or a day. */
export const ProjectSetupState: FC<ProjectSetupStateProps> = ({
  context,
  canWrite,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isBusy, runAction] = useBusyAction();
  const projectId = context.project.id;

  if (!canWrite) {
    return (
      <EmptyState
        icon={Eye}
        title={formatMessage(messages.nothingLoggedTitle)}
        message={formatMessage(messages.nothingLoggedMessage)}
      />
    );
  }

  const formatRow = ({table, row}: SetupRow): string => {
    switch (table) {
      case 'cameras':
        return formatMessage(messages.setUpCamera, {letter: row.letter});
      case 'rolls':
        return formatMessage(messages.setUpRoll, {code: row.code});
      case 'days':
        return formatDay(row);
    }
  };
  const names = buildSetupRows(context, Date.now(), () => '').map(formatRow);
  const lastItem = names.pop();
  const items =
    names.length === 0
      ? lastItem
      : formatMessage(messages.setUpLastItems, {
          items: names.join(', '),
          lastItem,
        });

  return (
    <EmptyState
      icon={Video}
      title={formatMessage(messages.setUpTitle)}
      message={formatMessage(messages.setUpMessage)}>
      <Button
        label={formatMessage(messages.setUp, {items})}
        isBusy={isBusy}
        onPress={() => runAction(() => dispatch(setUpProject(projectId)))}
      />
      <Button
        label={formatMessage(messages.setUpManually)}
        variant="text"
        onPress={() => navigation.push('ProjectHome', {projectId})}
      />
    </EmptyState>
  );
};
