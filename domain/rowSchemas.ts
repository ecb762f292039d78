import isBoolean from 'lodash/isBoolean';
import {PERMISSIONS} from './roles';
import type {Participant} from './roles';
import {DISTANCE_UNITS, PAPER_SIZES, SLATING_STYLES, TAKE_FLAGS} from './rows';
import type {BaseRow, RowByTable, TableName, TableRow} from './rows';
import {isShootDate} from './shootDate';

/*
 * The shapes of documents that come from the server. They guarantee the types
 * that screens rely on; sizes and ranges are the job of forms and the rules.
 * These are plain predicates because a first pull checks every take.
 */

type Guard<Value> = (value: unknown) => value is Value;
type Shape<Row> = {[Field in keyof Row]-?: Guard<Row[Field]>};

export const MEMBERSHIP_FIELDS = [
  'memberIds',
  'writerIds',
  'isShared',
] as const;

const isText = (value: unknown): value is string => typeof value === 'string';
const isNumber = (value: unknown): value is number => Number.isFinite(value);

/** An id becomes a storage key segment and an object key. */
const isId = (value: unknown): value is string =>
  isText(value) && /^[A-Za-z0-9-]{1,64}$/.test(value) && !(value in {});

const allowNull =
  <Value>(guard: Guard<Value>): Guard<Value | null> =>
  (value): value is Value | null =>
    value === null || guard(value);

const allowArrayOf =
  <Value>(guard: Guard<Value>): Guard<Value[]> =>
  (value): value is Value[] =>
    Array.isArray(value) && value.every(guard);

const allowOneOf =
  <Value extends string>(options: readonly Value[]): Guard<Value> =>
  (value): value is Value =>
    options.some(option => option === value);

const isOptionalText = allowNull(isText);
const isOptionalNumber = allowNull(isNumber);
const isOptionalId = allowNull(isId);
const isIdList = allowArrayOf(isId);

const BASE_SHAPE: Shape<BaseRow> = {
  id: isId,
  projectId: isId,
  ownerId: isText,
  updatedAt: isNumber,
  deletedAt: isOptionalNumber,
};

const ROW_SHAPES: {[Table in TableName]: Shape<RowByTable[Table]>} = {
  projects: {
    ...BASE_SHAPE,
    name: isText,
    company: isOptionalText,
    logoKey: isOptionalId,
    slatingStyle: allowOneOf(SLATING_STYLES),
    episodic: isBoolean,
    distanceUnit: allowOneOf(DISTANCE_UNITS),
    paperSize: allowOneOf(PAPER_SIZES),
    memberIds: allowArrayOf(isText),
    writerIds: allowArrayOf(isText),
    isShared: isBoolean,
  },
  cameras: {
    ...BASE_SHAPE,
    letter: isText,
    model: isOptionalText,
    serial: isOptionalText,
  },
  rolls: {
    ...BASE_SHAPE,
    cameraId: isId,
    code: isText,
    media: isOptionalText,
    status: allowOneOf(['open', 'closed']),
    cameraModel: isOptionalText,
    cameraSerial: isOptionalText,
    crewMemberIds: isIdList,
    createdAt: isNumber,
  },
  days: {
    ...BASE_SHAPE,
    date: (value): value is string => isText(value) && isShootDate(value),
    dayNumber: isNumber,
    unitName: isText,
  },
  lenses: {
    ...BASE_SHAPE,
    setName: isText,
    focalMm: isNumber,
    focalMaxMm: isOptionalNumber,
    make: isOptionalText,
    serial: isOptionalText,
  },
  filters: {...BASE_SHAPE, name: isText},
  luts: {...BASE_SHAPE, name: isText},
  crew: {...BASE_SHAPE, name: isText, role: isText},
  takes: {
    ...BASE_SHAPE,
    dayId: isId,
    cameraId: isId,
    rollId: isId,
    episode: isOptionalText,
    scene: isOptionalText,
    setupSuffix: isOptionalText,
    slateNumber: isOptionalNumber,
    takeNumber: isOptionalNumber,
    clipNumber: isNumber,
    lensId: isOptionalId,
    focalMm: isOptionalNumber,
    filterIds: isIdList,
    lutId: isOptionalId,
    stop: isOptionalText,
    focusM: isOptionalNumber,
    focusEndM: isOptionalNumber,
    isFocusInfinite: isBoolean,
    shutter: isOptionalText,
    iso: isOptionalNumber,
    whiteBalanceK: isOptionalNumber,
    fps: isOptionalNumber,
    heightCm: isOptionalNumber,
    tilt: isOptionalText,
    circled: isBoolean,
    flags: allowArrayOf(allowOneOf(TAKE_FLAGS)),
    notes: isText,
    authorId: isText,
    createdAt: isNumber,
  },
  recipients: {...BASE_SHAPE, email: isText, position: isNumber},
  templates: {...BASE_SHAPE, subject: isText, message: isText},
  logoFiles: {...BASE_SHAPE, jpegBase64: isText},
};

const PARTICIPANT_SHAPE: Shape<Participant> = {
  id: isText,
  projectId: isId,
  userId: isOptionalText,
  email: isText,
  permission: allowOneOf(PERMISSIONS),
  status: allowOneOf(['invited', 'active', 'removed']),
  inviteExpiresAt: isOptionalNumber,
};

type Fields = Record<string, unknown>;

const matchesShape = <Row>(
  fields: Fields,
  shape: Shape<Row>,
): fields is Fields & Row => {
  for (const field in shape) {
    if (!shape[field](fields[field])) {
      return false;
    }
  }
  return true;
};

/** Returns `null` for an invalid document. Unknown fields are kept. */
export const parseRow = <Table extends TableName>(
  table: Table,
  document: Fields,
): TableRow<Table> | null => {
  const row: Fields =
    table === 'projects'
      ? // A project has no membership fields until it is first shared.
        {memberIds: [], writerIds: [], isShared: false, ...document}
      : document;
  return matchesShape<RowByTable[Table]>(row, ROW_SHAPES[table])
    ? {table, row}
    : null;
};

export const parseParticipant = (document: Fields): Participant | null =>
  matchesShape(document, PARTICIPANT_SHAPE) ? document : null;
