import {useFormik} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import {createCameraSchema, proposeCameraLetter} from '../../domain/cameras';
import type {CameraFields} from '../../domain/cameras';
import type {Roll} from '../../domain/rows';
import type {RouteParams} from '../../services/RouteParams';
import {
  findRollsShotOnPreviousBody,
  saveCamera,
} from '../../store/cameraThunks';
import type {BodyChange} from '../../store/cameraThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCameraGroups, selectCanWrite} from '../../store/rowSelectors';
import {BodyFields} from '../project-parts/BodyFields';
import {DeleteRowButton} from '../project-parts/DeleteRowButton';
import {EditorScreen} from '../project-parts/EditorScreen';
import {bodyErrorMessages} from '../project-parts/messages';
import {useEditor} from '../project-parts/useEditor';
import {useTakenKeys} from '../project-parts/useTakenKeys';
import {useAction} from '../shell/useAction';
import {useTopBar} from '../shell/useTopBar';
import {BodyChangeSheet} from './BodyChangeSheet';
import {messages} from './messages';

const errorMessages = {...messages, ...bodyErrorMessages};

interface BodyQuestion {
  fields: CameraFields;
  rolls: Roll[];
}

export const CameraEditor: FC<RouteParams['CameraEditor']> = ({
  projectId,
  cameraId,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const editor = useEditor(cameraId);
  const cameras = useAppSelector(state => selectCameraGroups(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const [bodyQuestion, setBodyQuestion] = useState<BodyQuestion | null>(null);
  const camera = cameraId === null ? undefined : cameras.byRowId[cameraId];
  const schema = createCameraSchema(
    useTakenKeys(projectId, 'cameras', cameras, editor.rowId),
  );
  const title = camera
    ? formatMessage(messages.name, {letter: camera.row.letter})
    : formatMessage(messages.newTitle);
  useTopBar({title});

  const saveFields = (
    fields: CameraFields,
    bodyChange: BodyChange,
  ): Promise<void> => {
    setBodyQuestion(null);
    return editor.finishEditing(() =>
      dispatch(saveCamera(projectId, editor.rowId, fields, bodyChange)),
    );
  };

  const askOrSave = async (fields: CameraFields): Promise<void> => {
    const rolls = await dispatch(
      findRollsShotOnPreviousBody(projectId, editor.rowId, fields),
    );
    if (rolls.length > 0) {
      setBodyQuestion({fields, rolls});
    } else {
      await saveFields(fields, 'swap');
    }
  };

  const formik = useFormik({
    initialValues: {
      letter: camera?.row.letter ?? proposeCameraLetter(cameras) ?? '',
      model: camera?.row.model ?? '',
      serial: camera?.row.serial ?? '',
    },
    validationSchema: schema,
    onSubmit: values => runAction(() => askOrSave(schema.cast(values))),
  });

  return (
    <EditorScreen
      editor={editor}
      formik={formik}
      errorMessages={errorMessages}
      isReadOnly={!canWrite}>
      <TextField
        name="letter"
        label={formatMessage(messages.letter)}
        autoCapitalize="characters"
        selectTextOnFocus
        readOnly={!canWrite}
      />
      <BodyFields
        modelName="model"
        serialName="serial"
        isReadOnly={!canWrite}
      />
      {camera && canWrite && (
        <DeleteRowButton
          editor={editor}
          table="cameras"
          group={camera}
          label={formatMessage(messages.delete)}
          rowName={title}
        />
      )}
      {bodyQuestion && (
        <BodyChangeSheet
          rolls={bodyQuestion.rolls}
          onAnswer={bodyChange => saveFields(bodyQuestion.fields, bodyChange)}
          onClose={() => setBodyQuestion(null)}
        />
      )}
    </EditorScreen>
  );
};
