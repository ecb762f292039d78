import sortBy from 'lodash/sortBy';
import {array, object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import {cameraModelSchema, cameraSerialSchema} from './cameras';
import {MAX_CREW_PER_ROLL, MAX_LENGTH} from './limits';
import {
  createRollCodeSchema,
  getFirstRollCode,
  getNextRollCode,
} from './rollCode';
import {getRollKey} from './rowGroups';
import type {RowGroup, RowGroups} from './rowGroups';
import {isLiveRow} from './rows';
import type {Camera, CrewMember, Roll, RowsById, UnstampedRow} from './rows';
import {createOptionalLineSchema} from './textSchemas';

export type RollFields = Pick<
  Roll,
  | 'cameraId'
  | 'code'
  | 'media'
  | 'cameraModel'
  | 'cameraSerial'
  | 'crewMemberIds'
>;

/** The live rolls of the camera with the row ids `cameraIds`, oldest first. */
export const getCameraRolls = (
  cameraIds: readonly string[],
  rolls: RowGroups<Roll>,
): RowGroup<Roll>[] =>
  sortBy(
    rolls.live.filter(({row}) => cameraIds.includes(row.cameraId)),
    ({row}) => row.createdAt,
  );

/**
 * The next roll of `camera`: the first unused code after its latest roll, that
 * roll's media and crew, and the camera's present body.
 */
export const proposeRoll = (
  camera: {
    row: Pick<Camera, 'id' | 'letter' | 'model' | 'serial'>;
    ids: string[];
  },
  rolls: RowGroups<Roll>,
): RollFields => {
  const latestRoll = getCameraRolls(camera.ids, rolls).at(-1)?.row;
  const takenKeys = new Set(rolls.live.map(({key}) => key));
  let code = latestRoll?.code ?? getFirstRollCode(camera.row.letter);
  while (takenKeys.has(getRollKey({code}))) {
    code = getNextRollCode(code);
  }
  return {
    cameraId: camera.row.id,
    code,
    media: latestRoll?.media ?? null,
    cameraModel: camera.row.model,
    cameraSerial: camera.row.serial,
    crewMemberIds: latestRoll?.crewMemberIds ?? [],
  };
};

/** Keeps a crew member who was deleted from the library off a new roll. */
export const omitDeletedCrew = (
  fields: RollFields,
  crew: RowsById<CrewMember>,
): RollFields => ({
  ...fields,
  crewMemberIds: fields.crewMemberIds.filter(id => {
    const member = crew[id];
    return member === undefined || isLiveRow(member);
  }),
});

export const createRollRow = (
  id: string,
  projectId: string,
  fields: RollFields,
  createdAt: number,
): UnstampedRow<Roll> => ({
  id,
  projectId,
  deletedAt: null,
  status: 'open',
  createdAt,
  ...fields,
});

/** `takenKeys` are the group keys of the other rolls. */
export const createRollSchema = (
  takenKeys: readonly string[],
): ObjectSchema<RollFields> =>
  object({
    cameraId: string().required('cameraRequired'),
    code: createRollCodeSchema(takenKeys),
    media: createOptionalLineSchema(MAX_LENGTH.name, 'mediaTooLong'),
    cameraModel: cameraModelSchema,
    cameraSerial: cameraSerialSchema,
    crewMemberIds: array(string().required())
      .max(MAX_CREW_PER_ROLL, 'crewTooMany')
      .defined(),
  });
