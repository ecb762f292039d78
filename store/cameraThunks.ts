import {createCameraRow} from '../domain/cameras';
import type {CameraFields} from '../domain/cameras';
import type {RowGroup} from '../domain/rowGroups';
import type {Roll} from '../domain/rows';
import {selectTakeCounts, sumTakeCounts} from './projectTakeCounts';
import {editGroup, patchGroup} from './rowGroupThunks';
import {selectCameraGroups, selectRollGroups} from './rowSelectors';
import {commitChanges, loadProjectTakes} from './rowThunks';
import type {AppThunk, RootState} from './types';

/** A correction rewrites the rolls shot on the previous body; a swap keeps them. */
export type BodyChange = 'correction' | 'swap';

/** The rolls that carry the camera's body, if `fields` changes that body. */
const selectRollsWithPreviousBody = (
  state: RootState,
  projectId: string,
  cameraId: string,
  {model, serial}: CameraFields,
): RowGroup<Roll>[] => {
  const camera = selectCameraGroups(state, projectId).byRowId[cameraId];
  if (!camera || (camera.row.model === model && camera.row.serial === serial)) {
    return [];
  }
  return selectRollGroups(state, projectId).all.filter(
    ({row}) =>
      camera.ids.includes(row.cameraId) &&
      row.cameraModel === camera.row.model &&
      row.cameraSerial === camera.row.serial,
  );
};

const wasShot = (state: RootState, {row, ids}: RowGroup<Roll>): boolean =>
  row.status === 'closed' ||
  sumTakeCounts(selectTakeCounts(state, row.projectId, 'rolls'), ids) > 0;

/** The rolls on which a correction and a swap to `fields` would differ. */
export const findRollsShotOnPreviousBody =
  (
    projectId: string,
    cameraId: string,
    fields: CameraFields,
  ): AppThunk<Promise<Roll[]>> =>
  async (dispatch, getState) => {
    await dispatch(loadProjectTakes(projectId));
    return selectRollsWithPreviousBody(getState(), projectId, cameraId, fields)
      .filter(roll => wasShot(getState(), roll))
      .map(({row}) => row);
  };

/**
 * Edits the camera `cameraId`, or adds it if the project has no such row. An
 * open roll without takes gets the new body whatever `bodyChange` is.
 */
export const saveCamera =
  (
    projectId: string,
    cameraId: string,
    fields: CameraFields,
    bodyChange: BodyChange,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(loadProjectTakes(projectId));
    await dispatch(
      commitChanges(projectId, state => {
        const camera = selectCameraGroups(state, projectId).byRowId[cameraId];
        if (!camera) {
          const row = createCameraRow(cameraId, projectId, fields);
          return {rows: [{table: 'cameras', row}]};
        }
        const body = {cameraModel: fields.model, cameraSerial: fields.serial};
        const rollWrites = selectRollsWithPreviousBody(
          state,
          projectId,
          cameraId,
          fields,
        )
          .filter(roll => bodyChange === 'correction' || !wasShot(state, roll))
          .flatMap(roll => patchGroup('rolls', roll, body));
        return {rows: [...editGroup('cameras', camera, fields), ...rollWrites]};
      }),
    );
  };
