import {useFormik} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {Form} from '../../components/forms/Form';
import {ListRow} from '../../components/ListRow';
import {OptionRow} from '../../components/OptionRow';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import type {CameraPosition, LogContext} from '../../domain/logPosition';
import {
  getOtherOpenRolls,
  getUnavailableRollKeys,
  proposeReloadCode,
} from '../../domain/reload';
import {createRollCodeSchema} from '../../domain/rollCode';
import {reloadCamera, switchRoll} from '../../store/logPositionThunks';
import type {StartedRoll} from '../../store/logPositionThunks';
import {useNavigation} from '../shell/useNavigation';
import {DownloadProgress} from './DownloadProgress';
import {messages} from './messages';
import {SlateField} from './SlateField';
import {useSheetAction} from './useSheetAction';

interface RollSheetProps {
  context: LogContext;
  cameraPosition: CameraPosition;
  onReload: (started: StartedRoll | null) => void;
  onClose: () => void;
}

/** Reloads a camera, or gives it a roll when it has no open one. */
export const RollSheet: FC<RollSheetProps> = ({
  context: {project, rolls},
  cameraPosition,
  onReload,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [isBusy, submit] = useSheetAction(onClose);
  const {id: cameraId, letter} = cameraPosition.camera.row;
  const roll = cameraPosition.roll?.row;
  const isReload = roll?.status === 'open';
  const openRolls = getOtherOpenRolls(rolls, cameraPosition).reverse();
  const codeSchema = createRollCodeSchema(
    getUnavailableRollKeys(rolls, cameraPosition),
  );
  const formik = useFormik({
    initialValues: {code: proposeReloadCode(rolls, cameraPosition)},
    validationSchema: object({code: codeSchema}),
    onSubmit: ({code}) =>
      submit(async dispatch =>
        onReload(
          await dispatch(
            reloadCamera(project.id, cameraId, codeSchema.cast(code)),
          ),
        ),
      ),
  });
  const nextCode =
    codeSchema.cast(formik.values.code) || formatMessage(messages.unnamedRoll);

  const openRollList = (): void => {
    onClose();
    navigation.push('Rolls', {projectId: project.id});
  };

  const openRollEditor = (rollId: string): void => {
    onClose();
    navigation.push('RollEditor', {projectId: project.id, rollId});
  };

  return (
    <Sheet
      title={formatMessage(
        isReload ? messages.reloadTitle : messages.newRollTitle,
        {letter},
      )}
      leading={<CameraBadge letter={letter} />}
      action={{label: formatMessage(messages.allRolls), onPress: openRollList}}
      onClose={onClose}
      footer={
        <Button
          label={formatMessage(
            isReload ? messages.reload : messages.startRoll,
            {code: roll?.code, nextCode},
          )}
          isBusy={isBusy}
          onPress={formik.submitForm}
        />
      }>
      <DownloadProgress projectId={project.id} />
      {!isReload && (
        <AppText color="textSecondary">
          {roll
            ? formatMessage(messages.rollIsClosed, {code: roll.code})
            : formatMessage(messages.cameraHasNoRoll, {letter})}
        </AppText>
      )}
      <Form formik={formik} messages={messages}>
        <SlateField name="code" label={messages.nextRollField} />
      </Form>
      {roll && (
        <ListRow
          title={formatMessage(messages.rollDetails, {code: roll.code})}
          subtitle={[
            roll.media ?? formatMessage(messages.noMedia),
            formatMessage(messages.crewCount, {
              count: roll.crewMemberIds.length,
            }),
          ].join(' · ')}
          onPress={() => openRollEditor(roll.id)}
        />
      )}
      {openRolls.length > 0 && (
        <Section title={formatMessage(messages.otherOpenRolls)}>
          {openRolls.map(({row}) => (
            <OptionRow
              key={row.id}
              label={row.code}
              detail={row.media ?? undefined}
              isSelected={false}
              isDisabled={isBusy}
              onPress={() => submit(switchRoll(project.id, cameraId, row.id))}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
};
