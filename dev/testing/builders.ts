/**
 * Row builders. The defaults refer to each other: project `Proj`, camera A,
 * roll A001 and Day 1, all written by `TEST_USER`.
 */
import uniqueId from 'lodash/uniqueId';
import {
  EMPTY_TAKE_SETTINGS,
  INITIAL_CAMERA_LOG_STATE,
  INITIAL_LOG_STATE,
} from '../../domain/logState';
import type {LogState} from '../../domain/logState';
import {MAIN_UNIT_NAME} from '../../domain/rows';
import type {
  BaseRow,
  Camera,
  CrewMember,
  DistroRecipient,
  DistroTemplate,
  Lens,
  NamedRow,
  Project,
  Roll,
  ShootDay,
  Take,
  TakeSettings,
} from '../../domain/rows';
import type {AuthUser} from '../../services/AuthService';
import type {RowSet} from './rowSet';

export const TEST_USER: AuthUser = {id: 'user-1', email: 'owner@example.com'};
export const PROJECT_ID = 'project-1';
export const CAMERA_ID = 'camera-1';
export const ROLL_ID = 'roll-1';
export const DAY_ID = 'day-1';
const TEST_TIMESTAMP = Date.UTC(2026, 0, 14, 12);

const buildBaseRow = (id: string): BaseRow => ({
  id,
  projectId: PROJECT_ID,
  ownerId: TEST_USER.id,
  updatedAt: TEST_TIMESTAMP,
  deletedAt: null,
});

export const buildProject = (overrides: Partial<Project> = {}): Project => ({
  ...buildBaseRow(PROJECT_ID),
  projectId: overrides.id ?? PROJECT_ID,
  name: 'Proj',
  company: null,
  logoKey: null,
  slatingStyle: 'US',
  episodic: false,
  distanceUnit: 'imperial',
  paperSize: 'A4',
  memberIds: [],
  writerIds: [],
  isShared: false,
  ...overrides,
});

export const buildCamera = (overrides: Partial<Camera> = {}): Camera => ({
  ...buildBaseRow(CAMERA_ID),
  letter: 'A',
  model: null,
  serial: null,
  ...overrides,
});

export const buildRoll = (overrides: Partial<Roll> = {}): Roll => ({
  ...buildBaseRow(ROLL_ID),
  cameraId: CAMERA_ID,
  code: 'A001',
  media: null,
  status: 'open',
  cameraModel: null,
  cameraSerial: null,
  crewMemberIds: [],
  createdAt: TEST_TIMESTAMP,
  ...overrides,
});

export const buildDay = (overrides: Partial<ShootDay> = {}): ShootDay => ({
  ...buildBaseRow(DAY_ID),
  date: '2026-01-14',
  dayNumber: 1,
  unitName: MAIN_UNIT_NAME,
  ...overrides,
});

export const buildLens = (overrides: Partial<Lens> = {}): Lens => ({
  ...buildBaseRow(uniqueId('lens-auto-')),
  setName: 'Set 1',
  focalMm: 50,
  focalMaxMm: null,
  make: null,
  serial: null,
  ...overrides,
});

export const buildFilter = (overrides: Partial<NamedRow> = {}): NamedRow => ({
  ...buildBaseRow(uniqueId('filter-auto-')),
  name: 'ND .6',
  ...overrides,
});

export const buildLut = (overrides: Partial<NamedRow> = {}): NamedRow => ({
  ...buildBaseRow(uniqueId('lut-auto-')),
  name: 'Night v3',
  ...overrides,
});

export const buildCrewMember = (
  overrides: Partial<CrewMember> = {},
): CrewMember => ({
  ...buildBaseRow(uniqueId('crew-auto-')),
  name: '1st AC name',
  role: '1st AC',
  ...overrides,
});

export const buildTakeSettings = (
  overrides: Partial<TakeSettings> = {},
): TakeSettings => ({...EMPTY_TAKE_SETTINGS, ...overrides});

/** Each call gets a new `id` and a later `createdAt`. */
export const buildTake = (overrides: Partial<Take> = {}): Take => {
  const sequenceNumber = Number(uniqueId());
  return {
    ...buildBaseRow(`take-auto-${sequenceNumber}`),
    ...EMPTY_TAKE_SETTINGS,
    dayId: DAY_ID,
    cameraId: CAMERA_ID,
    rollId: ROLL_ID,
    episode: null,
    scene: '24',
    setupSuffix: null,
    slateNumber: null,
    takeNumber: 1,
    clipNumber: 1,
    authorId: TEST_USER.id,
    createdAt: TEST_TIMESTAMP + sequenceNumber,
    ...overrides,
  };
};

export const buildRecipient = (
  overrides: Partial<DistroRecipient> = {},
): DistroRecipient => ({
  ...buildBaseRow(uniqueId('recipient-auto-')),
  email: 'editorial@example.com',
  position: 0,
  ...overrides,
});

export const buildTemplate = (
  overrides: Partial<DistroTemplate> = {},
): DistroTemplate => ({
  ...buildBaseRow(overrides.projectId ?? PROJECT_ID),
  subject: '{project} camera reports, day {day}',
  message: 'The reports for {date} are attached.',
  ...overrides,
});

/** Positioned on Day 1, camera A and roll A001, with no scene. */
export const buildLogState = (overrides: Partial<LogState> = {}): LogState => ({
  ...INITIAL_LOG_STATE,
  currentDayId: DAY_ID,
  currentCameraId: CAMERA_ID,
  cameras: {[CAMERA_ID]: {...INITIAL_CAMERA_LOG_STATE, currentRollId: ROLL_ID}},
  ...overrides,
});

/** A project that is ready for logging. Each override replaces its table. */
export const buildProjectRows = (overrides: RowSet = {}): RowSet => ({
  projects: [buildProject()],
  cameras: [buildCamera()],
  rolls: [buildRoll()],
  days: [buildDay()],
  ...overrides,
});
