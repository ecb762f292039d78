import truncate from 'lodash/truncate';
import xor from 'lodash/xor';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {OptionSheet} from '../../components/OptionSheet';
import {proposeCameraLetter} from '../../domain/cameras';
import {joinParts} from '../../domain/joinParts';
import {getCameraPosition} from '../../domain/logPosition';
import {useAppDispatch} from '../../store/hooks';
import {saveRollingCameras, switchCamera} from '../../store/logPositionThunks';
import type {LogSnapshot} from '../../store/logSelectors';
import {useAction} from '../shell/useAction';
import {useNavigation} from '../shell/useNavigation';
import {formatRoll} from './logLabels';
import {messages} from './messages';

interface CameraSheetProps {
  snapshot: LogSnapshot;
  /** Chooses the camera on screen, or the cameras that Next Take logs. */
  mode: 'camera' | 'rolling';
  canWrite: boolean;
  onClose: () => void;
}

export const CameraSheet: FC<CameraSheetProps> = ({
  snapshot: {context, position},
  mode,
  canWrite,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const navigation = useNavigation();
  const projectId = context.project.id;

  const options = context.cameras.live.map(camera => {
    const {id, letter, model} = camera.row;
    const {roll} = getCameraPosition(context, position, camera);
    return {
      value: id,
      label: formatMessage(messages.camera, {letter}),
      detail: joinParts(
        formatRoll(roll),
        model && truncate(model, {omission: '…'}),
      ),
      leading: <CameraBadge letter={letter} size={28} />,
    };
  });
  const addCamera = (): void => {
    onClose();
    navigation.push('CameraEditor', {projectId, cameraId: null});
  };
  const action =
    canWrite && proposeCameraLetter(context.cameras) !== null
      ? {label: formatMessage(messages.addCamera), onPress: addCamera}
      : undefined;

  if (mode === 'camera') {
    return (
      <OptionSheet
        title={formatMessage(messages.cameraTitle)}
        action={action}
        options={options}
        selected={position.current?.camera.row.id ?? ''}
        onSelect={cameraId => {
          onClose();
          runAction(() => dispatch(switchCamera(projectId, cameraId)));
        }}
        onClose={onClose}
      />
    );
  }

  const rollingIds = position.rolling.map(({camera}) => camera.row.id);
  return (
    <OptionSheet
      title={formatMessage(messages.rollingTitle)}
      action={action}
      options={options}
      selected={rollingIds}
      onSelect={(cameraId: string) =>
        runAction(() =>
          dispatch(saveRollingCameras(projectId, xor(rollingIds, [cameraId]))),
        )
      }
      onClose={onClose}
      footer={
        <>
          <AppText variant="caption" color="textSecondary" isCentered>
            {formatMessage(messages.rollingHint)}
          </AppText>
          <Button label={formatMessage(messages.done)} onPress={onClose} />
        </>
      }
    />
  );
};
