import type {CameraPosition} from './logPosition';
import {getNextRollCode} from './rollCode';
import {
  createRollRow,
  getCameraRolls,
  omitDeletedCrew,
  proposeRoll,
} from './rolls';
import {getRollKey} from './rowGroups';
import type {RowGroup, RowGroups} from './rowGroups';
import {isLiveRow} from './rows';
import type {CrewMember, Roll, RowsById, UnstampedRow} from './rows';

type LoadedCamera = Pick<CameraPosition, 'camera' | 'roll'>;

export interface Reload {
  rollId: string;
  rows: UnstampedRow<Roll>[];
}

/** The open rolls of the camera, other than its current one. */
export const getOtherOpenRolls = (
  rolls: RowGroups<Roll>,
  {camera, roll}: LoadedCamera,
): RowGroup<Roll>[] =>
  getCameraRolls(camera.ids, rolls).filter(
    other => other !== roll && other.row.status === 'open',
  );

/** The keys of the rolls that a reload of the camera cannot start. */
export const getUnavailableRollKeys = (
  rolls: RowGroups<Roll>,
  loadedCamera: LoadedCamera,
): string[] => {
  const openRolls = getOtherOpenRolls(rolls, loadedCamera);
  return rolls.live
    .filter(roll => !openRolls.includes(roll))
    .map(({key}) => key);
};

/**
 * Counts on from this device's roll, because another unit may use the same
 * camera letter with its own range. The code may be that of a prepared open roll.
 */
export const proposeReloadCode = (
  rolls: RowGroups<Roll>,
  loadedCamera: LoadedCamera,
): string => {
  if (!loadedCamera.roll) {
    return proposeRoll(loadedCamera.camera, rolls).code;
  }
  const unavailableKeys = new Set(getUnavailableRollKeys(rolls, loadedCamera));
  let {code} = loadedCamera.roll.row;
  while (unavailableKeys.has(getRollKey({code}))) {
    code = getNextRollCode(code);
  }
  return code;
};

/** The rows that close the current roll and create `newRoll`, unless its code is an open roll's. */
export const buildReload = (
  rolls: RowGroups<Roll>,
  loadedCamera: LoadedCamera,
  newRoll: Pick<Roll, 'id' | 'code' | 'createdAt'>,
  crew: RowsById<CrewMember>,
): Reload => {
  const {camera, roll} = loadedCamera;
  const key = getRollKey(newRoll);
  if (roll?.key === key) {
    return {rollId: roll.row.id, rows: []};
  }
  const closedRows = (roll?.rows ?? [])
    .filter(row => isLiveRow(row) && row.status === 'open')
    .map((row): Roll => ({...row, status: 'closed'}));
  const preparedRoll = getOtherOpenRolls(rolls, loadedCamera).find(
    other => other.key === key,
  );
  if (preparedRoll) {
    return {rollId: preparedRoll.row.id, rows: closedRows};
  }

  const proposal = proposeRoll(camera, rolls);
  const {media, crewMemberIds} = roll?.row ?? proposal;
  const row = createRollRow(
    newRoll.id,
    camera.row.projectId,
    omitDeletedCrew(
      {...proposal, code: newRoll.code, media, crewMemberIds},
      crew,
    ),
    newRoll.createdAt,
  );
  return {rollId: row.id, rows: [...closedRows, row]};
};
