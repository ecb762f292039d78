import groupBy from 'lodash/groupBy';
import {getAvailableFormats} from '../domain/reportOptions';
import type {ReportFormat, ReportSelection} from '../domain/reportOptions';
import type {ShootDay, Take} from '../domain/rows';
import {
  appendFileEnding,
  buildFileStem,
  buildReportFileName,
  createFileNameDeduplicator,
} from './fileName';
import type {FileStemParts} from './fileName';
import type {ReportSource} from './reportSource';
import {
  sumSegmentCounts,
  createTakeFilter,
  groupIntoSegments,
} from './segments';
import type {RollSegment, TakeCounts} from './segments';

export interface ReportFile extends TakeCounts {
  name: string;
  mimeType: string;
  format: ReportFormat;
  source: ReportSource;
  selection: ReportSelection;
  segments: RollSegment[];
}

export interface ReportPlan extends TakeCounts {
  files: ReportFile[];
  /** The name of a ZIP archive that holds all of `files`. */
  archiveName: string;
  /** The days that have a selected take, in shooting order. */
  days: ShootDay[];
}

const CSV_FILE = {extension: 'csv', mimeType: 'text/csv'};

const FILE_TYPES = {
  pdf: {extension: 'pdf', mimeType: 'application/pdf', suffixes: []},
  csv: {...CSV_FILE, suffixes: []},
  zoeLog: {...CSV_FILE, suffixes: ['ZoeLog']},
  ves: {...CSV_FILE, suffixes: ['VES']},
} as const;

const TYPE_TITLES = {
  cameraReport: 'CameraReports',
  cameraList: 'CameraList',
  lensList: 'LensList',
};

/** The contents of one file, in whichever format. */
interface FileScope {
  segments: RollSegment[];
  nameParts: Omit<FileStemParts, 'projectName'>;
}

const getDayNameParts = (day: ShootDay | null): FileScope['nameParts'] => ({
  dayNumber: day?.dayNumber ?? 0,
  date: day?.date,
  unitName: day?.unitName,
});

const getRollScope = (segment: RollSegment): FileScope => ({
  segments: [segment],
  nameParts: {
    cameraLetter: segment.camera?.letter ?? '',
    rollCode: segment.roll?.code ?? '',
    ...getDayNameParts(segment.day),
  },
});

/** Names the whole selection: a list, or an archive of Camera Reports. */
const getSelectionNameParts = (
  {type, dayId, cameraId, rollId}: ReportSelection,
  [firstSegment]: readonly RollSegment[],
  lastDay: ShootDay | undefined,
): FileScope['nameParts'] => ({
  title: TYPE_TITLES[type],
  cameraLetter: cameraId === null ? undefined : firstSegment?.camera?.letter,
  rollCode: rollId === null ? undefined : firstSegment?.roll?.code,
  ...(dayId === null
    ? {dayNumber: null, date: lastDay?.date}
    : getDayNameParts(firstSegment?.day ?? null)),
});

const getFileScopes = (
  {type, rollId, isFilePerDay}: ReportSelection,
  segments: RollSegment[],
  nameParts: FileScope['nameParts'],
): FileScope[] => {
  if (type !== 'cameraReport') {
    return segments.length === 0 ? [] : [{segments, nameParts}];
  }
  const {cameraLetter} = nameParts;
  if (!isFilePerDay || rollId !== null) {
    return segments.map(getRollScope);
  }
  return Object.values(groupBy(segments, ({day}) => `day ${day?.id}`)).map(
    daySegments => ({
      segments: daySegments,
      nameParts: {
        ...(cameraLetter
          ? {cameraLetter, rollCode: 'AllRolls'}
          : {title: 'AllCams'}),
        ...getDayNameParts(daySegments[0]?.day ?? null),
      },
    }),
  );
};

/**
 * Lists the files that `selection` gives. `takes` holds live takes only: the
 * selected ones, and those of other days on the same rolls.
 */
export const planReport = (
  source: ReportSource,
  takes: readonly Take[],
  selection: ReportSelection,
  formats: readonly ReportFormat[],
): ReportPlan => {
  const segments = groupIntoSegments(
    source,
    takes,
    createTakeFilter(source, selection),
  );
  const days = [...new Set(segments.flatMap(({day}) => day ?? []))];
  const projectName = source.project.name;
  const nameParts = getSelectionNameParts(selection, segments, days.at(-1));
  const selectionSuffixes = selection.isCircledOnly ? ['Circled'] : [];
  const fileTypes = getAvailableFormats(selection.type)
    .filter(format => formats.includes(format))
    .map(format => ({
      ...FILE_TYPES[format],
      format,
      suffixes: [...selectionSuffixes, ...FILE_TYPES[format].suffixes],
    }));
  const getUniqueName = createFileNameDeduplicator();
  const files = getFileScopes(selection, segments, nameParts).flatMap(scope => {
    const {clipCount, takeCount, circledCount} = sumSegmentCounts(
      scope.segments,
    );
    const stem = buildFileStem({projectName, ...scope.nameParts});
    return fileTypes.map((fileType): ReportFile => ({
      name: getUniqueName(appendFileEnding(stem, fileType)),
      mimeType: fileType.mimeType,
      format: fileType.format,
      source,
      selection,
      segments: scope.segments,
      clipCount,
      takeCount,
      circledCount,
    }));
  });
  const archiveName = buildReportFileName({
    projectName,
    ...nameParts,
    suffixes: selectionSuffixes,
    extension: 'zip',
  });
  return {...sumSegmentCounts(segments), files, archiveName, days};
};
