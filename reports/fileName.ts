import deburr from 'lodash/deburr';
import {isSameUnit} from '../domain/days';
import {MAX_LENGTH} from '../domain/limits';
import {MAIN_UNIT_NAME} from '../domain/rows';

export interface FileStemParts {
  projectName: string;
  /** Follows the project name: `CameraList` or `AllCams`, for example. */
  title?: string;
  cameraLetter?: string;
  rollCode?: string;
  /** `null` gives `AllDays`. */
  dayNumber: number | null;
  /** The shoot date, `yyyy-MM-dd`. */
  date?: string;
  unitName?: string;
}

interface FileEnding {
  /** Appended in order, such as `Circled` and `ZoeLog`. */
  suffixes?: readonly string[];
  extension: string;
}

/** Returns `fallback` when `text` has no Latin letter or digit. */
const sanitizePart = (text: string, fallback: string): string =>
  deburr(text.normalize('NFKD'))
    .replace(/[^A-Za-z0-9._]+/g, '-')
    .replace(/\.{2,}/g, '.')
    .slice(0, MAX_LENGTH.name)
    .replace(/^[._-]+|[._-]+$/g, '') || fallback;

/** `Proj_A_A001_Day01_20270114`; the result holds only `[A-Za-z0-9._-]`. */
export const buildFileStem = ({
  projectName,
  title,
  cameraLetter,
  rollCode,
  dayNumber,
  date,
  unitName = MAIN_UNIT_NAME,
}: FileStemParts): string =>
  [
    sanitizePart(projectName, 'Project'),
    title,
    cameraLetter === undefined ? null : sanitizePart(cameraLetter, 'Cam'),
    rollCode === undefined ? null : sanitizePart(rollCode, 'Roll'),
    dayNumber === null ? 'AllDays' : `Day${String(dayNumber).padStart(2, '0')}`,
    date?.replace(/\D/g, ''),
    isSameUnit(unitName, MAIN_UNIT_NAME)
      ? null
      : sanitizePart(unitName, 'Unit'),
  ]
    .filter(Boolean)
    .join('_');

export const appendFileEnding = (
  stem: string,
  {suffixes = [], extension}: FileEnding,
): string => `${[stem, ...suffixes].join('_')}.${extension}`;

/** `Proj_A_A001_Day01_20270114.pdf` */
export const buildReportFileName = (
  parts: FileStemParts & FileEnding,
): string => appendFileEnding(buildFileStem(parts), parts);

/**
 * Returns a function that appends `-2`, `-3`, … to a file name that it has
 * returned before. Case is ignored, as it is on most file systems.
 */
export const createFileNameDeduplicator = (): ((name: string) => string) => {
  const usedNames = new Set<string>();
  return name => {
    let uniqueName = name;
    for (let count = 2; usedNames.has(uniqueName.toLowerCase()); count++) {
      uniqueName = name.replace(/\.\w+$/, `-${count}$&`);
    }
    usedNames.add(uniqueName.toLowerCase());
    return uniqueName;
  };
};
