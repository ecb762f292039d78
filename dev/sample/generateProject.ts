import {subDays} from 'date-fns/subDays';
import sum from 'lodash/sum';
import {v4 as createUuid} from 'uuid';
import type {LogState} from '../../domain/logState';
import type {BaseRow, Project, ShootDay} from '../../domain/rows';
import {toShootDate} from '../../domain/shootDate';
import {
  buildCamera,
  buildDay,
  buildProject,
  buildRecipient,
  TEST_USER,
} from '../testing/builders';
import type {RowSet} from '../testing/rowSet';
import {createRandom, getItem} from './random';
import {buildSampleLibrary} from './sampleLibrary';
import {ShootSimulator} from './ShootSimulator';
import type {Production} from './ShootSimulator';

const AVERAGE_TAKES_PER_DAY = 110;
const RECIPIENT_NAMES = ['editorial', 'dailies', 'production'];

export interface GenerateOptions {
  takeCount: number;
  /** Decides everything but the ids, which are always new. */
  seed?: number;
  userId?: string;
  /** The last shoot day is the local date of `now`. */
  now?: number;
  dayCount?: number;
  cameraCount?: number;
  project?: Partial<Project>;
}

export interface GeneratedProject {
  projectId: string;
  rows: Required<RowSet>;
  /** Positioned on the last day. */
  logState: LogState;
}

/** Logs further takes on the last day, after the generated ones. */
type ShootExtension = (
  simulator: ShootSimulator,
  production: Production,
  lastDay: ShootDay,
) => void;

export const generateProject = (
  {
    takeCount,
    seed = 1,
    userId = TEST_USER.id,
    now = Date.now(),
    dayCount = Math.max(1, Math.round(takeCount / AVERAGE_TAKES_PER_DAY)),
    cameraCount = 2,
    project: projectOverrides,
  }: GenerateOptions,
  extendShoot?: ShootExtension,
): GeneratedProject => {
  const random = createRandom(seed);
  const projectId = projectOverrides?.id ?? createUuid();
  const createBaseRow = (): BaseRow => ({
    id: createUuid(),
    projectId,
    ownerId: userId,
    updatedAt: now,
    deletedAt: null,
  });
  const project = buildProject({
    ...createBaseRow(),
    id: projectId,
    name: 'Night Ferry',
    company: 'Harbour Light Pictures',
    ...projectOverrides,
  });
  const cameras = Array.from({length: cameraCount}, (_, index) =>
    buildCamera({
      ...createBaseRow(),
      letter: String.fromCharCode('A'.charCodeAt(0) + index),
      model: 'ALEXA 35',
      serial: String(62051 + index * 37),
    }),
  );
  const days = Array.from({length: dayCount}, (_, index) =>
    buildDay({
      ...createBaseRow(),
      dayNumber: index + 1,
      date: toShootDate(subDays(now, dayCount - 1 - index).getTime()),
    }),
  );
  const library = buildSampleLibrary(createBaseRow);
  const production = {project, cameras, library, createBaseRow};
  const simulator = new ShootSimulator(production, random);

  const dayWeights = days.map(() => random.getInteger(70, 130));
  days.forEach((day, index) => {
    const share = sum(dayWeights.slice(0, index + 1)) / sum(dayWeights);
    simulator.shootDay(
      day,
      Math.round(takeCount * share) - simulator.takes.length,
    );
  });
  const lastDay = getItem(days, -1);
  extendShoot?.(simulator, production, lastDay);

  return {
    projectId,
    logState: simulator.buildLogState(lastDay),
    rows: {
      projects: [project],
      cameras,
      days,
      ...library,
      rolls: simulator.rolls,
      takes: simulator.takes,
      recipients: RECIPIENT_NAMES.map((name, position) =>
        buildRecipient({
          ...createBaseRow(),
          email: `${name}@example.com`,
          position,
        }),
      ),
      templates: [],
      logoFiles: [],
    },
  };
};
