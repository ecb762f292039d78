import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {TextField} from '../../components/forms/TextField';
import type {RowGroups} from '../../domain/rowGroups';
import type {Roll} from '../../domain/rows';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector} from '../../store/hooks';
import {
  selectCameraGroups,
  selectCanWrite,
  selectRollGroups,
} from '../../store/rowSelectors';
import {BodyFields} from '../project-parts/BodyFields';
import {DeleteRowButton} from '../project-parts/DeleteRowButton';
import {EditorScreen} from '../project-parts/EditorScreen';
import {bodyErrorMessages} from '../project-parts/messages';
import {SuggestedTextField} from '../project-parts/SuggestedTextField';
import {useEditor} from '../project-parts/useEditor';
import {useTakeCounter} from '../project-parts/useTakeCounter';
import {useTopBar} from '../shell/useTopBar';
import {CameraField} from './CameraField';
import {CrewField} from './CrewField';
import {messages} from './messages';
import {RollSummary} from './RollSummary';
import {useRollForm} from './useRollForm';

const MAX_MEDIA_SUGGESTIONS = 4;
const errorMessages = {...messages, ...bodyErrorMessages};

const getRecentMedia = (rolls: RowGroups<Roll>): string[] =>
  uniq(
    sortBy(rolls.live, ({row}) => -row.createdAt).flatMap(
      ({row}) => row.media ?? [],
    ),
  ).slice(0, MAX_MEDIA_SUGGESTIONS);

export const RollEditor: FC<RouteParams['RollEditor']> = ({
  projectId,
  rollId,
}) => {
  const {formatMessage} = useIntl();
  const editor = useEditor(rollId);
  const rolls = useAppSelector(state => selectRollGroups(state, projectId));
  const cameras = useAppSelector(state => selectCameraGroups(state, projectId));
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const countTakes = useTakeCounter(projectId, 'rolls');
  const roll = rollId === null ? undefined : rolls.byRowId[rollId];
  const formik = useRollForm(projectId, roll?.row, editor);
  const title = roll
    ? formatMessage(messages.name, {code: roll.row.code})
    : formatMessage(messages.newTitle);
  useTopBar({title});

  // A take stores its own camera, which must stay the camera of its roll.
  const canChooseCamera = canWrite && (!roll || countTakes(roll.ids) === 0);

  return (
    <EditorScreen
      editor={editor}
      formik={formik}
      errorMessages={errorMessages}
      isReadOnly={!canWrite}>
      {roll && (
        <RollSummary
          roll={roll.row}
          camera={cameras.byRowId[formik.values.cameraId]?.row}
          canWrite={canWrite}
        />
      )}
      {canChooseCamera && <CameraField cameras={cameras} />}
      <TextField
        name="code"
        label={formatMessage(messages.code)}
        autoCapitalize="characters"
        readOnly={!canWrite}
      />
      <SuggestedTextField
        name="media"
        label={formatMessage(messages.media)}
        placeholder={formatMessage(messages.mediaPlaceholder)}
        suggestions={getRecentMedia(rolls)}
        isReadOnly={!canWrite}
      />
      <CrewField projectId={projectId} isReadOnly={!canWrite} />
      <BodyFields
        modelName="cameraModel"
        serialName="cameraSerial"
        isReadOnly={!canWrite}
      />
      {roll && canWrite && (
        <DeleteRowButton
          editor={editor}
          table="rolls"
          group={roll}
          label={formatMessage(messages.delete)}
          rowName={title}
        />
      )}
    </EditorScreen>
  );
};
