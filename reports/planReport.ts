import groupBy from 'lodash/groupBy';
import {getAvailableFormats} from '../domain/reportOptions';
import type {ReportFormat, ReportSelection} from '../domain/reportOptions';
import type {ShootDay, Take} from '../domain/rows';
import {buildReportFileName, createFileNameDeduplicator} from './fileName';
import type {ReportFileNameParts} from './fileName';
import type {ReportSource} from './reportSource';
import {countTakes, createTakeFilter, groupIntoSegments} from './segments';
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

const LIST_TITLES = {cameraList: 'CameraList', lensList: 'LensList'};

/** The contents of one file, in whichever format. */
interface FileScope {
  segments: RollSegment[];
  nameParts: Omit<ReportFileNameParts, 'projectName' | 'extension'>;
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

const getFileScopes = (
  {type, dayId, cameraId, rollId, isFilePerDay}: ReportSelection,
  segments: RollSegment[],
  lastDay: ShootDay | undefined,
): FileScope[] => {
  const [firstSegment] = segments;
  if (!firstSegment) {
    return [];
  }
  const cameraLetter =
    cameraId === null ? undefined : firstSegment.camera?.letter;
  if (type !== 'cameraReport') {
    const nameParts = {
      title: LIST_TITLES[type],
      cameraLetter,
      rollCode: rollId === null ? undefined : firstSegment.roll?.code,
      ...(dayId === null
        ? {dayNumber: null, date: lastDay?.date}
        : getDayNameParts(firstSegment.day)),
    };
    return [{segments, nameParts}];
  }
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

/** Lists the files that `selection` gives. `takes` holds live takes only. */
export const planReport = (
  source: ReportSource,
  takes: readonly Take[],
  selection: ReportSelection,
  formats: readonly ReportFormat[],
): ReportPlan => {
  const segments = groupIntoSegments(
    source,
    takes.filter(createTakeFilter(source, selection)),
  );
  const days = [...new Set(segments.flatMap(({day}) => day ?? []))];
  const selectedFormats = getAvailableFormats(selection.type).filter(format =>
    formats.includes(format),
  );
  const getUniqueName = createFileNameDeduplicator();
  const files = getFileScopes(selection, segments, days.at(-1)).flatMap(
    scope => {
      const counts = countTakes(scope.segments);
      return selectedFormats.map((format): ReportFile => {
        const {extension, mimeType, suffixes} = FILE_TYPES[format];
        const name = buildReportFileName({
          ...scope.nameParts,
          projectName: source.project.name,
          suffixes: selection.isCircledOnly
            ? ['Circled', ...suffixes]
            : suffixes,
          extension,
        });
        return {
          ...counts,
          name: getUniqueName(name),
          mimeType,
          format,
          source,
          selection,
          segments: scope.segments,
        };
      });
    },
  );
  return {...countTakes(segments), files, days};
};
