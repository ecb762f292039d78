import {createCameraRow} from './cameras';
import type {CameraFields} from './cameras';
import {createDayRow, proposeDay} from './days';
import type {LogContext} from './logPosition';
import {createRollRow, proposeRoll} from './rolls';
import type {RowWrite} from './rows';

export type SetupRow = RowWrite<'cameras' | 'rolls' | 'days'>;

const FIRST_CAMERA: CameraFields = {letter: 'A', model: null, serial: null};

export const isProjectSetUp = ({cameras, rolls, days}: LogContext): boolean =>
  [cameras, rolls, days].every(({live}) => live.length > 0);

/** Whichever of a first camera, roll and day the project lacks. */
export const buildSetupRows = (
  {project, cameras, rolls, days}: LogContext,
  now: number,
  createId: () => string,
): SetupRow[] => {
  const rows: SetupRow[] = [];
  const existingCamera = cameras.live[0];
  const camera =
    existingCamera?.row ??
    createCameraRow(createId(), project.id, FIRST_CAMERA);
  if (!existingCamera) {
    rows.push({table: 'cameras', row: camera});
  }
  if (rolls.live.length === 0) {
    const fields = proposeRoll({row: camera, ids: [camera.id]}, rolls);
    rows.push({
      table: 'rolls',
      row: createRollRow(createId(), project.id, fields, now),
    });
  }
  if (days.live.length === 0) {
    rows.push({
      table: 'days',
      row: createDayRow(createId(), project.id, proposeDay(days, now)),
    });
  }
  return rows;
};
