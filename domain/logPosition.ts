import sortBy from 'lodash/sortBy';
import {isSameUnit} from './days';
import {INITIAL_CAMERA_LOG_STATE} from './logState';
import type {CameraLogState, LogState} from './logState';
import {getCameraRolls} from './rolls';
import type {RowGroup, RowGroups} from './rowGroups';
import {isLiveRow, MAIN_UNIT_NAME} from './rows';
import type {
  BaseRow,
  Camera,
  Project,
  Roll,
  ShootDay,
  Slate,
  Take,
} from './rows';
import {getSlateKey} from './slate';
import {
  findHighestSlateNumber,
  findSlateTakes,
  listHighestClips,
} from './takeIndex';
import type {IndexedTakes, TakesByDay} from './takeIndex';

/** Everything that slating reads. */
export interface LogContext extends IndexedTakes {
  project: Project;
  logState: LogState;
  cameras: RowGroups<Camera>;
  rolls: RowGroups<Roll>;
  days: RowGroups<ShootDay>;
  /** The local date, `yyyy-MM-dd`. */
  today: string;
}

/** What the next take of one camera will carry. */
export interface CameraPosition {
  camera: RowGroup<Camera>;
  state: CameraLogState;
  /** May be closed; `null` if the camera has no roll or its roll was deleted. */
  roll: RowGroup<Roll> | null;
  /** One above the highest clip of `roll`. */
  countedClipNumber: number;
  /** `countedClipNumber`, unless the user has corrected it. */
  clipNumber: number;
  takeNumber: number;
  /** The numbers that the camera has logged on the current slate and day. */
  loggedTakeNumbers: number[];
}

/** `LogState` resolved against the rows of the project. */
export interface LogPosition {
  /** `null` if the project has no day or the current day was deleted. */
  day: RowGroup<ShootDay> | null;
  /** Oldest first. */
  dayTakes: readonly Take[];
  slate: Slate;
  /** The camera on screen; `null` if the project has none. */
  current: CameraPosition | null;
  /** The cameras that Next Take logs, in letter order. */
  rolling: CameraPosition[];
}

const NO_TAKES: readonly Take[] = [];

const findLiveGroup = <Row extends BaseRow>(
  groups: RowGroups<Row>,
  rowId: string | null,
): RowGroup<Row> | null => {
  const group = rowId === null ? undefined : groups.byRowId[rowId];
  return group && isLiveRow(group.row) ? group : null;
};

/** A device with no day of its own starts on the latest day that has begun. */
const resolveDay = ({days, logState, today}: LogContext) => {
  if (logState.currentDayId !== null) {
    return findLiveGroup(days, logState.currentDayId);
  }
  const startedDays = sortBy(
    days.live.filter(({row}) => row.date <= today),
    ({row}) => row.date,
    ({row}) => isSameUnit(row.unitName, MAIN_UNIT_NAME),
  );
  return startedDays.at(-1) ?? days.live[0] ?? null;
};

const resolveRoll = (
  {rolls}: LogContext,
  camera: RowGroup<Camera>,
  currentRollId: string | null,
) => {
  if (currentRollId !== null) {
    const roll = findLiveGroup(rolls, currentRollId);
    return roll && camera.ids.includes(roll.row.cameraId) ? roll : null;
  }
  const cameraRolls = getCameraRolls(camera.ids, rolls);
  const openRolls = cameraRolls.filter(({row}) => row.status === 'open');
  return openRolls.at(-1) ?? cameraRolls.at(-1) ?? null;
};

const getDayTakes = (
  takesByDay: TakesByDay,
  day: RowGroup<ShootDay> | null,
): readonly Take[] => {
  const takeLists = (day?.ids ?? [])
    .map(dayId => takesByDay[dayId])
    .filter(takes => takes !== undefined);
  return takeLists.length > 1
    ? sortBy(takeLists.flat(), 'createdAt')
    : (takeLists[0] ?? NO_TAKES);
};

/** The ids of every day of the unit of `day`, deleted days included. */
export const getUnitDayIds = (
  days: RowGroups<ShootDay>,
  day: RowGroup<ShootDay> | null,
): string[] =>
  days.all
    .filter(({row}) => day && isSameUnit(row.unitName, day.row.unitName))
    .flatMap(({ids}) => ids);

const resolveSlate = (
  {project, logState, days, takesByDay}: LogContext,
  day: RowGroup<ShootDay> | null,
): Slate => {
  const episode = project.episodic ? logState.episode : null;
  const {scene, setupSuffix, nextUkSlate} = logState;
  if (project.slatingStyle === 'US') {
    return {episode, scene, setupSuffix, slateNumber: null};
  }
  const slateNumber =
    nextUkSlate ??
    findHighestSlateNumber(takesByDay, getUnitDayIds(days, day)) + 1;
  return {episode, scene, setupSuffix: null, slateNumber};
};

/** The key of `camera` in `LogState.cameras`, which outlasts a change of `camera.row`. */
export const getCameraStateKey = (
  logState: LogState,
  camera: RowGroup<Camera>,
): string => camera.ids.find(id => logState.cameras[id]) ?? camera.row.id;

export const getCameraState = (
  logState: LogState,
  camera: RowGroup<Camera>,
): CameraLogState =>
  logState.cameras[getCameraStateKey(logState, camera)] ??
  INITIAL_CAMERA_LOG_STATE;

/** The take numbers of `camera` on `slate` among `takes`. */
export const getLoggedTakeNumbers = (
  takes: readonly Take[],
  camera: RowGroup<Camera>,
  slate: Slate,
): number[] => {
  const slateKey = getSlateKey(slate);
  return takes
    .filter(
      take =>
        camera.ids.includes(take.cameraId) && getSlateKey(take) === slateKey,
    )
    .flatMap(take => take.takeNumber ?? []);
};

/** The take numbers of `camera` on `slate`, on any day. */
export const getUsedTakeNumbers = (
  {takesByDay}: Pick<LogContext, 'takesByDay'>,
  camera: RowGroup<Camera>,
  slate: Slate,
): number[] =>
  getLoggedTakeNumbers(findSlateTakes(takesByDay, slate), camera, slate);

export const getNextTakeNumber = (loggedTakeNumbers: number[]): number =>
  Math.max(0, ...loggedTakeNumbers) + 1;

export const getCameraPosition = (
  context: LogContext,
  {dayTakes, slate}: Pick<LogPosition, 'dayTakes' | 'slate'>,
  camera: RowGroup<Camera>,
): CameraPosition => {
  const state = getCameraState(context.logState, camera);
  const roll = resolveRoll(context, camera, state.currentRollId);
  const [highestClip] = listHighestClips(context, roll?.ids ?? []);
  const countedClipNumber = (highestClip?.clipNumber ?? 0) + 1;
  const loggedTakeNumbers = getLoggedTakeNumbers(dayTakes, camera, slate);
  return {
    camera,
    state,
    roll,
    countedClipNumber,
    clipNumber: state.clipNumberOverride ?? countedClipNumber,
    takeNumber:
      state.takeNumberOverride ?? getNextTakeNumber(loggedTakeNumbers),
    loggedTakeNumbers,
  };
};

export const getLogPosition = (context: LogContext): LogPosition => {
  const {cameras, logState, takesByDay} = context;
  const day = resolveDay(context);
  const dayTakes = getDayTakes(takesByDay, day);
  const slate = resolveSlate(context, day);
  const currentCamera =
    findLiveGroup(cameras, logState.currentCameraId) ?? cameras.live[0];
  if (!currentCamera) {
    return {day, dayTakes, slate, current: null, rolling: []};
  }

  const current = getCameraPosition(context, {dayTakes, slate}, currentCamera);
  const rolling = cameras.live
    .filter(({ids}) => ids.some(id => logState.rollingCameraIds.includes(id)))
    .map(camera =>
      camera === currentCamera
        ? current
        : getCameraPosition(context, {dayTakes, slate}, camera),
    );
  return {
    day,
    dayTakes,
    slate,
    current,
    rolling: rolling.length > 1 ? rolling : [current],
  };
};

/** The rolling cameras and the camera on screen. */
export const getActiveCameras = ({
  current,
  rolling,
}: LogPosition): CameraPosition[] =>
  current && !rolling.includes(current) ? [...rolling, current] : rolling;
