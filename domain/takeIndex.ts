import memoize from 'lodash/memoize';
import type {RowGroups} from './rowGroups';
import type {Camera, Slate, Take} from './rows';
import {compareSetupSuffixes, getSlateKey, getTakeKey} from './slate';

/** Live takes by their stored `dayId`, oldest first. */
export type TakesByDay = Readonly<Record<string, readonly Take[]>>;

export interface IndexedTakes {
  takesByDay: TakesByDay;
  /** For each roll id, at least the loaded days that hold its takes. */
  dayIdsByRoll: Readonly<Record<string, readonly string[]>>;
}

export interface DayClip {
  dayId: string;
  clipNumber: number;
}

/**
 * Caches `buildIndex` by array identity. An unchanged day keeps its array, so
 * logging a take indexes the current day only.
 */
const memoizeByDay = <Index>(
  buildIndex: (takes: readonly Take[]) => Index,
): ((takes: readonly Take[]) => Index) =>
  Object.assign(memoize(buildIndex), {cache: new WeakMap()});

const getHighestClipByRoll = memoizeByDay(takes => {
  const clipByRollId = new Map<string, number>();
  for (const {rollId, clipNumber} of takes) {
    clipByRollId.set(
      rollId,
      Math.max(clipNumber, clipByRollId.get(rollId) ?? 0),
    );
  }
  return clipByRollId;
});

const getSlateNumbers = memoizeByDay(
  takes => new Set(takes.map(({slateNumber}) => slateNumber ?? 0)),
);

const getHighestDaySlateNumber = memoizeByDay(takes =>
  Math.max(0, ...getSlateNumbers(takes)),
);

/** Coarser than `getSlateKey`, but builds no string, so indexing every take is cheap. */
const getSceneKey = ({slateNumber, scene}: Slate): number | string | null =>
  slateNumber ?? scene;

const getSceneKeys = memoizeByDay(takes => new Set(takes.map(getSceneKey)));

/** One render of Log looks up the same few slates many times. */
const getSlateLookup = Object.assign(
  memoize((takesByDay: TakesByDay) =>
    memoize((slate: Slate) => {
      const [sceneKey, slateKey] = [getSceneKey(slate), getSlateKey(slate)];
      return Object.values(takesByDay)
        .filter(takes => getSceneKeys(takes).has(sceneKey))
        .flat()
        .filter(
          take =>
            getSceneKey(take) === sceneKey && getSlateKey(take) === slateKey,
        );
    }, getSlateKey),
  ),
  {cache: new WeakMap()},
);

/** The takes of every camera on `slate`, on any day. */
export const findSlateTakes = (
  takesByDay: TakesByDay,
  slate: Slate,
): readonly Take[] => getSlateLookup(takesByDay)(slate);

/** Another take with the camera, slate and number of `take`, on any day. */
export const findDuplicateTake = (
  takesByDay: TakesByDay,
  cameras: RowGroups<Camera>,
  take: Take,
): Take | undefined => {
  if (take.takeNumber === null) {
    return undefined;
  }
  const takeKey = getTakeKey(take, cameras);
  return findSlateTakes(takesByDay, take).find(
    other => other.id !== take.id && getTakeKey(other, cameras) === takeKey,
  );
};

/** The highest clip of each day on the roll with the row ids `rollIds`, highest first. */
export const listHighestClips = (
  {takesByDay, dayIdsByRoll}: IndexedTakes,
  rollIds: readonly string[],
): DayClip[] =>
  rollIds
    .flatMap(rollId =>
      (dayIdsByRoll[rollId] ?? []).flatMap(dayId => {
        const takes = takesByDay[dayId];
        const clipNumber = takes && getHighestClipByRoll(takes).get(rollId);
        return clipNumber === undefined ? [] : [{dayId, clipNumber}];
      }),
    )
    .sort((first, second) => second.clipNumber - first.clipNumber);

const getTakeLists = (takesByDay: TakesByDay, dayIds: readonly string[]) =>
  dayIds.map(dayId => takesByDay[dayId]).filter(takes => takes !== undefined);

/** The highest UK slate number on `dayIds`, or 0 if there is none. */
export const findHighestSlateNumber = (
  takesByDay: TakesByDay,
  dayIds: readonly string[],
): number =>
  Math.max(
    0,
    ...getTakeLists(takesByDay, dayIds).map(getHighestDaySlateNumber),
  );

export const isSlateNumberUsed = (
  takesByDay: TakesByDay,
  dayIds: readonly string[],
  slateNumber: number,
): boolean =>
  getTakeLists(takesByDay, dayIds).some(takes =>
    getSlateNumbers(takes).has(slateNumber),
  );

/** The last US setup shot in `scene` on any day; `null` if the scene has no takes. */
export const findLastSetup = (
  takesByDay: TakesByDay,
  {episode, scene}: Pick<Slate, 'episode' | 'scene'>,
): Slate | null => {
  const setupSuffix = Object.values(takesByDay)
    .flatMap(takes =>
      takes.filter(take => take.scene === scene && take.episode === episode),
    )
    .map(take => take.setupSuffix)
    .sort(compareSetupSuffixes)
    .at(-1);
  return setupSuffix === undefined
    ? null
    : {episode, scene, setupSuffix, slateNumber: null};
};
