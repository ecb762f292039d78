import {MAX_LENGTH} from '../../domain/limits';
import {EMPTY_TAKE_SETTINGS} from '../../domain/logState';
import type {TakeSettings} from '../../domain/rows';
import {generateProject} from './generateProject';
import type {GeneratedProject, GenerateOptions} from './generateProject';
import {CENTIMETRES_PER_INCH, METRES_PER_FOOT} from './generateSettings';
import {getItem} from './random';
import type {SampleLibrary} from './sampleLibrary';

export interface SampleOptions extends Partial<GenerateOptions> {
  /** Extends every name to the maximum length that its form accepts. */
  hasLongNames?: boolean;
}

interface FixedSetup {
  setupSuffix: string | null;
  settings: TakeSettings;
  takeMarks: Partial<TakeSettings>[];
}

const buildScene24 = ({lenses, filters, luts}: SampleLibrary): FixedSetup[] => {
  const getLensId = (serial: string) =>
    lenses.find(lens => lens.serial === serial)?.id ?? null;
  const getFilterIds = (names: string[]) =>
    filters.filter(({name}) => names.includes(name)).map(({id}) => id);
  const sceneSettings = {
    ...EMPTY_TAKE_SETTINGS,
    lutId: luts.find(({name}) => name === 'Night v3')?.id ?? null,
    shutter: '172.8°',
    iso: 800,
    whiteBalanceK: 5600,
    fps: 23.976,
    heightCm: 50 * CENTIMETRES_PER_INCH,
    tilt: '−5°',
  };
  return [
    {
      setupSuffix: null,
      settings: {
        ...sceneSettings,
        lensId: getLensId('32-0486'),
        filterIds: getFilterIds(['ND .6']),
        stop: 'T4',
        focusM: 9 * METRES_PER_FOOT,
        focusEndM: 4.5 * METRES_PER_FOOT,
      },
      takeMarks: [{}, {}, {}, {circled: true, flags: ['pickup']}],
    },
    {
      setupSuffix: 'A',
      settings: {
        ...sceneSettings,
        lensId: getLensId('50-1187'),
        filterIds: getFilterIds(['ND .6', 'BPM 1/4']),
        stop: 'T2.8',
        focusM: 6.5 * METRES_PER_FOOT,
      },
      takeMarks: [
        {flags: ['noGood'], notes: 'Boom in frame'},
        {circled: true, notes: 'Best for performance'},
      ],
    },
  ];
};

const extendName = (name: string | null): string =>
  `${name} `.padEnd(MAX_LENGTH.name, 'with a much longer description ').trim();

const extendNames = (
  rows: GeneratedProject['rows'],
): GeneratedProject['rows'] => {
  const extendField = <
    Row extends Record<Field, string | null>,
    Field extends keyof Row,
  >(
    tableRows: readonly Row[],
    field: Field,
  ): Row[] => tableRows.map(row => ({...row, [field]: extendName(row[field])}));
  return {
    ...rows,
    projects: extendField(extendField(rows.projects, 'name'), 'company'),
    cameras: extendField(rows.cameras, 'model'),
    rolls: extendField(extendField(rows.rolls, 'media'), 'cameraModel'),
    days: extendField(rows.days, 'unitName'),
    lenses: extendField(extendField(rows.lenses, 'setName'), 'make'),
    filters: extendField(rows.filters, 'name'),
    luts: extendField(rows.luts, 'name'),
    crew: extendField(rows.crew, 'name'),
  };
};

/**
 * "Night Ferry" on Day 12, which is today: cameras A and B roll together,
 * and the next take is 24A take 3. `takeCount` excludes scene 24.
 */
export const buildSampleProject = ({
  hasLongNames = false,
  ...options
}: SampleOptions = {}): GeneratedProject => {
  const sample = generateProject(
    {takeCount: 120, dayCount: 12, ...options},
    (simulator, {cameras, library}, today) => {
      simulator.closeRoll(getItem(cameras, 0));
      for (const {setupSuffix, settings, takeMarks} of buildScene24(library)) {
        simulator.slate = {
          ...simulator.slate,
          scene: '24',
          setupSuffix,
        };
        takeMarks.forEach((marks, index) =>
          cameras.slice(0, 2).forEach(camera =>
            simulator.logTake(today, camera, index + 1, {
              ...settings,
              ...marks,
            }),
          ),
        );
      }
    },
  );
  const cameraIds = sample.rows.cameras.map(({id}) => id);
  return {
    ...sample,
    rows: hasLongNames ? extendNames(sample.rows) : sample.rows,
    logState: {
      ...sample.logState,
      rollingCameraIds: cameraIds.length > 1 ? cameraIds.slice(0, 2) : [],
    },
  };
};
