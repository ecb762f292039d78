export const REPORT_TYPES = ['cameraReport', 'cameraList', 'lensList'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_FORMATS = ['pdf', 'csv', 'zoeLog', 'ves'] as const;
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** A `null` id selects every row; any id of a row group selects the group. */
export interface ReportSelection {
  type: ReportType;
  dayId: string | null;
  cameraId: string | null;
  rollId: string | null;
  /** Camera Report only: one file a day instead of one file a roll and day. */
  isFilePerDay: boolean;
  isCircledOnly: boolean;
}

export const DEFAULT_REPORT_SELECTION: ReportSelection = {
  type: 'cameraReport',
  dayId: null,
  cameraId: null,
  rollId: null,
  isFilePerDay: false,
  isCircledOnly: false,
};

export const isPostFormat = (format: ReportFormat): boolean =>
  format === 'zoeLog' || format === 'ves';

/** The layouts for post have a row a clip, so the two lists do not offer them. */
export const getAvailableFormats = (type: ReportType): ReportFormat[] =>
  REPORT_FORMATS.filter(
    format => type === 'cameraReport' || !isPostFormat(format),
  );
