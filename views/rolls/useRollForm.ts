import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import {
  createRollSchema,
  omitDeletedCrew,
  proposeRoll,
} from '../../domain/rolls';
import type {RollFields} from '../../domain/rolls';
import type {Roll} from '../../domain/rows';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCurrentPosition} from '../../store/logSelectors';
import {saveRoll} from '../../store/rollThunks';
import {
  selectCameraGroups,
  selectRollGroups,
  selectRowsById,
} from '../../store/rowSelectors';
import type {Editor} from '../project-parts/useEditor';
import {useProposedValues} from '../project-parts/useProposedValues';
import {useTakenKeys} from '../project-parts/useTakenKeys';
import {useVisibleSelector} from '../shell/useVisibleSelector';

type RollValues = {[Name in keyof RollFields]: NonNullable<RollFields[Name]>};

const toRollValues = (fields: Partial<RollFields>): RollValues => ({
  cameraId: fields.cameraId ?? '',
  code: fields.code ?? '',
  media: fields.media ?? '',
  cameraModel: fields.cameraModel ?? '',
  cameraSerial: fields.cameraSerial ?? '',
  crewMemberIds: fields.crewMemberIds ?? [],
});

/** The form of `roll`, or of a new roll proposed for the chosen camera. */
export const useRollForm = (
  projectId: string,
  roll: Roll | undefined,
  editor: Editor,
): FormikContextType<RollValues> => {
  const dispatch = useAppDispatch();
  const rolls = useAppSelector(state => selectRollGroups(state, projectId));
  const cameras = useAppSelector(state => selectCameraGroups(state, projectId));
  const crew = useAppSelector(state =>
    selectRowsById(state, projectId, 'crew'),
  );
  const currentCameraId = useVisibleSelector(
    state => selectCurrentPosition(state, projectId).camera?.id ?? '',
  );
  const schema = createRollSchema(
    useTakenKeys(projectId, 'rolls', rolls, editor.rowId),
  );

  const proposeValues = (cameraId: string): RollValues => {
    const camera = cameras.byRowId[cameraId];
    return toRollValues(
      camera ? omitDeletedCrew(proposeRoll(camera, rolls), crew) : {},
    );
  };
  const formik = useFormik({
    initialValues: roll ? toRollValues(roll) : proposeValues(currentCameraId),
    validationSchema: schema,
    onSubmit: values =>
      editor.finishEditing(() =>
        dispatch(saveRoll(projectId, editor.rowId, schema.cast(values))),
      ),
  });
  const {cameraId} = formik.values;
  useProposedValues(formik, cameraId, roll ? null : proposeValues(cameraId));
  return formik;
};
