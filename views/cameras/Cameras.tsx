import Video from 'lucide-react-native/icons/video';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {ListRow} from '../../components/ListRow';
import {proposeCameraLetter} from '../../domain/cameras';
import {joinParts} from '../../domain/joinParts';
import type {Camera} from '../../domain/rows';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {selectCameraGroups, selectCanWrite} from '../../store/rowSelectors';
import {GroupListScreen} from '../project-parts/GroupListScreen';
import {useTakeCountLabel} from '../project-parts/useTakeCountLabel';
import {GuideLink} from '../shell/GuideLink';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';

export const Cameras: FC<RouteParams['Cameras']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const cameras = useAppSelector(state => selectCameraGroups(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const formatTakeCount = useTakeCountLabel(projectId, 'cameras');
  const isFull = proposeCameraLetter(cameras) === null;

  const openEditor = (cameraId: string | null): Promise<void> =>
    navigation.push('CameraEditor', {projectId, cameraId});

  const formatBody = ({model, serial}: Camera): string =>
    joinParts(model, serial && formatMessage(messages.serial, {serial})) ||
    formatMessage(messages.noBody);

  return (
    <GroupListScreen
      groups={cameras.live}
      isReadOnly={!canWrite}
      emptyState={{
        icon: Video,
        title: formatMessage(messages.emptyTitle),
        message: formatMessage(messages.emptyMessage),
      }}
      addAction={{
        label: formatMessage(isFull ? messages.allLettersUsed : messages.add),
        isDisabled: isFull,
        onPress: () => openEditor(null),
      }}
      guideLink={
        <GuideLink
          pageId="camerasAndUnits"
          label={formatMessage(messages.guide)}
        />
      }
      renderRow={({row, ids}) => (
        <ListRow
          leading={<CameraBadge letter={row.letter} size={32} />}
          title={formatMessage(messages.name, {letter: row.letter})}
          subtitle={formatBody(row)}
          value={formatTakeCount(ids)}
          onPress={() => openEditor(row.id)}
        />
      )}
    />
  );
};
