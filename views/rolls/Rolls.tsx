import orderBy from 'lodash/orderBy';
import Film from 'lucide-react-native/icons/film';
import {useMemo} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {ListRow} from '../../components/ListRow';
import {joinParts} from '../../domain/joinParts';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {
  selectCameraGroups,
  selectCanWrite,
  selectRollGroups,
} from '../../store/rowSelectors';
import {GroupListScreen} from '../project-parts/GroupListScreen';
import {useTakeCountLabel} from '../project-parts/useTakeCountLabel';
import {GuideLink} from '../shell/GuideLink';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import {RollStatusButton} from './RollStatusButton';

export const Rolls: FC<RouteParams['Rolls']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const rolls = useAppSelector(state => selectRollGroups(state, projectId));
  const cameras = useAppSelector(state => selectCameraGroups(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const formatTakeCount = useTakeCountLabel(projectId, 'rolls');
  const openThenNewest = useMemo(
    () =>
      orderBy(
        rolls.live,
        [({row}) => row.status === 'open', ({row}) => row.createdAt],
        ['desc', 'desc'],
      ),
    [rolls],
  );
  const hasCamera = cameras.live.length > 0;

  const openEditor = (rollId: string | null): Promise<void> =>
    navigation.push('RollEditor', {projectId, rollId});

  return (
    <GroupListScreen
      groups={openThenNewest}
      isReadOnly={!canWrite}
      emptyState={{
        icon: Film,
        title: formatMessage(messages.emptyTitle),
        message: formatMessage(
          hasCamera ? messages.emptyMessage : messages.noCameraMessage,
        ),
      }}
      addAction={{
        label: formatMessage(hasCamera ? messages.add : messages.addCamera),
        onPress: () =>
          hasCamera
            ? openEditor(null)
            : navigation.push('CameraEditor', {projectId, cameraId: null}),
      }}
      guideLink={
        <GuideLink pageId="logging" label={formatMessage(messages.guide)} />
      }
      renderRow={({row, ids}) => {
        const camera = cameras.byRowId[row.cameraId]?.row;
        const isClosable = canWrite && row.status === 'open';
        return (
          <ListRow
            leading={camera && <CameraBadge letter={camera.letter} size={32} />}
            title={row.code}
            subtitle={joinParts(formatTakeCount(ids), row.media)}
            value={isClosable ? undefined : formatMessage(messages[row.status])}
            trailing={isClosable && <RollStatusButton roll={row} />}
            onPress={() => openEditor(row.id)}
          />
        );
      }}
    />
  );
};
