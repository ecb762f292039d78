/**
 * The synced data model. Timestamps are epoch milliseconds and an absent value
 * is `null`. `limits.ts` holds the sizes and ranges.
 */

export interface RowVersion {
  /** The user who wrote this version of the row. */
  ownerId: string;
  updatedAt: number;
}

export interface BaseRow extends RowVersion {
  id: string;
  /** Equal to `id` on a project row. */
  projectId: string;
  deletedAt: number | null;
}

export const SLATING_STYLES = ['US', 'UK'] as const;
export type SlatingStyle = (typeof SLATING_STYLES)[number];

export const DISTANCE_UNITS = ['imperial', 'metric'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const PAPER_SIZES = ['A4', 'Letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** Written only by the server and omitted from every push. */
export interface ProjectMembership {
  /** Active participants, without the owner. */
  memberIds: string[];
  /** The subset of `memberIds` with write permission. */
  writerIds: string[];
  isShared: boolean;
}

export interface Project extends BaseRow, ProjectMembership {
  name: string;
  company: string | null;
  /** The `MediaStore` key of the logo, equal to the id of its `LogoFile`. */
  logoKey: string | null;
  slatingStyle: SlatingStyle;
  episodic: boolean;
  distanceUnit: DistanceUnit;
  paperSize: PaperSize;
}

export interface Camera extends BaseRow {
  letter: string;
  model: string | null;
  serial: string | null;
}

export type RollStatus = 'open' | 'closed';

export interface Roll extends BaseRow {
  cameraId: string;
  code: string;
  media: string | null;
  status: RollStatus;
  /** Copied from the camera at creation, so a body swap keeps old reports. */
  cameraModel: string | null;
  cameraSerial: string | null;
  crewMemberIds: string[];
  createdAt: number;
}

export const MAIN_UNIT_NAME = 'Main';

export interface ShootDay extends BaseRow {
  /** Local calendar date, `yyyy-MM-dd`; never converted through UTC. */
  date: string;
  dayNumber: number;
  unitName: string;
}

export interface Lens extends BaseRow {
  setName: string;
  focalMm: number;
  /** The long end of a zoom; `null` on a prime. */
  focalMaxMm: number | null;
  make: string | null;
  serial: string | null;
}

export interface NamedRow extends BaseRow {
  name: string;
}

export interface CrewMember extends NamedRow {
  role: string;
}

export const TAKE_FLAGS = [
  'pickup',
  'series',
  'mos',
  'tailSlate',
  'vfx',
  'noGood',
  'falseClip',
] as const;
export type TakeFlag = (typeof TAKE_FLAGS)[number];

/** `slateNumber` is set on UK slates only and `setupSuffix` on US slates only. */
export interface Slate {
  episode: string | null;
  scene: string | null;
  setupSuffix: string | null;
  slateNumber: number | null;
}

/** The fields that a camera's draft and a logged take have in common. */
export interface TakeSettings {
  lensId: string | null;
  /** The focal length used on a zoom; `null` on a prime. */
  focalMm: number | null;
  filterIds: string[];
  lutId: string | null;
  /** Normalised text, such as `T2.8 ⅓` or `f/4`. */
  stop: string | null;
  focusM: number | null;
  /** The end of a focus pull. */
  focusEndM: number | null;
  /** Whichever of `focusM` and `focusEndM` is `null` is at infinity. */
  isFocusInfinite: boolean;
  /** Normalised text, such as `172.8°` or `1/50 s`. */
  shutter: string | null;
  iso: number | null;
  whiteBalanceK: number | null;
  fps: number | null;
  heightCm: number | null;
  /** Normalised text, such as `−5°` (U+2212) or `+2°`. */
  tilt: string | null;
  circled: boolean;
  flags: TakeFlag[];
  notes: string;
}

export interface Take extends BaseRow, Slate, TakeSettings {
  dayId: string;
  cameraId: string;
  rollId: string;
  /** `null` on a false clip. */
  takeNumber: number | null;
  clipNumber: number;
  /** The user who logged the take; edits do not change it. */
  authorId: string;
  createdAt: number;
}

export interface DistroRecipient extends BaseRow {
  email: string;
  position: number;
}

/** One per project: `id` equals `projectId`. */
export interface DistroTemplate extends BaseRow {
  subject: string;
  message: string;
}

export interface LogoFile extends BaseRow {
  /** Empty on a tombstone. */
  jpegBase64: string;
}

export interface RowByTable {
  projects: Project;
  cameras: Camera;
  rolls: Roll;
  days: ShootDay;
  lenses: Lens;
  filters: NamedRow;
  luts: NamedRow;
  crew: CrewMember;
  takes: Take;
  recipients: DistroRecipient;
  templates: DistroTemplate;
  logoFiles: LogoFile;
}

export type TableName = keyof RowByTable;

/** The subcollections of a project. */
export const CHILD_TABLES = [
  'cameras',
  'rolls',
  'days',
  'lenses',
  'filters',
  'luts',
  'crew',
  'takes',
  'recipients',
  'templates',
  'logoFiles',
] as const satisfies readonly TableName[];
export type ChildTableName = (typeof CHILD_TABLES)[number];

export const OWNER_ONLY_TABLES: readonly TableName[] = [
  'projects',
  'recipients',
  'templates',
  'logoFiles',
];

/** A row before the row store stamps its version. */
export type UnstampedRow<Row extends BaseRow> = Omit<Row, keyof RowVersion>;

export type TableRow<Table extends TableName = TableName> = {
  [Name in Table]: {table: Name; row: RowByTable[Name]};
}[Table];

/** A whole row to write. A deletion is a write with `deletedAt` set. */
export type RowWrite<Table extends TableName = TableName> = {
  [Name in Table]: {table: Name; row: UnstampedRow<RowByTable[Name]>};
}[Table];

export type RowsById<Row> = Record<string, Row>;

/** Every table of one project but its takes, tombstones included. */
export type ProjectTables = {
  [Name in Exclude<ChildTableName, 'takes'>]: RowsById<RowByTable[Name]>;
};

export const isLiveRow = (row: Pick<BaseRow, 'deletedAt'>): boolean =>
  row.deletedAt === null;
