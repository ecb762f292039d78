import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import {getLogPosition} from '../../domain/logPosition';
import type {LogContext} from '../../domain/logPosition';
import {INITIAL_CAMERA_LOG_STATE} from '../../domain/logState';
import type {CameraLogState, LogState} from '../../domain/logState';
import {groupCameras, groupDays, groupRolls} from '../../domain/rowGroups';
import type {TakeSettings} from '../../domain/rows';
import type {LogSnapshot} from '../../store/logSelectors';
import {indexRollDays} from '../../store/projectRows';
import {
  buildCamera,
  buildDay,
  buildLogState,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTakeSettings,
  CAMERA_ID,
  ROLL_ID,
} from './builders';
import type {RowSet} from './rowSet';

export const CAMERA_B_ID = 'camera-b';
export const ROLL_B_ID = 'roll-b';

/** Cameras A and B on rolls A001 and B001. */
export const buildTwoCameraRows = (overrides: RowSet = {}): RowSet =>
  buildProjectRows({
    cameras: [buildCamera(), buildCamera({id: CAMERA_B_ID, letter: 'B'})],
    rolls: [
      buildRoll(),
      buildRoll({id: ROLL_B_ID, cameraId: CAMERA_B_ID, code: 'B001'}),
    ],
    ...overrides,
  });

const buildCameraState = (
  currentRollId: string,
  draft?: Partial<TakeSettings>,
): CameraLogState => ({
  ...INITIAL_CAMERA_LOG_STATE,
  currentRollId,
  draft: buildTakeSettings(draft),
});

/** On scene 24, with `draft` on camera A. */
export const buildSceneLogState = (draft?: Partial<TakeSettings>): LogState =>
  buildLogState({
    scene: '24',
    cameras: {[CAMERA_ID]: buildCameraState(ROLL_ID, draft)},
  });

/** On scene 24, with cameras A and B rolling. */
export const buildTwoCameraLogState = (
  draftA?: Partial<TakeSettings>,
  draftB?: Partial<TakeSettings>,
): LogState =>
  buildLogState({
    scene: '24',
    rollingCameraIds: [CAMERA_ID, CAMERA_B_ID],
    cameras: {
      [CAMERA_ID]: buildCameraState(ROLL_ID, draftA),
      [CAMERA_B_ID]: buildCameraState(ROLL_B_ID, draftB),
    },
  });

/** The input of the slating rules, without a store. `rows` extends `buildProjectRows`. */
export const buildLogSnapshot = (
  rows: RowSet = {},
  logState: LogState = buildSceneLogState(),
  today: string = buildDay().date,
): LogSnapshot => {
  const {projects, cameras, rolls, days, takes} = buildProjectRows(rows);
  const context: LogContext = {
    project: projects?.[0] ?? buildProject(),
    logState,
    cameras: groupCameras(keyBy(cameras, 'id')),
    rolls: groupRolls(keyBy(rolls, 'id')),
    days: groupDays(keyBy(days, 'id')),
    takesByDay: groupBy(takes, 'dayId'),
    dayIdsByRoll: indexRollDays({}, takes ?? []),
    today,
  };
  return {context, position: getLogPosition(context)};
};
