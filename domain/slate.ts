import type {RowGroups} from './rowGroups';
import type {Camera, Slate, Take} from './rows';

/** I and O are omitted because they read as 1 and 0 on a slate. */
const SETUP_LETTERS = [...'ABCDEFGHJKLMNPQRSTUVWXYZ'];

/** The sequence is none, A … Z, AA, AB … AZ, BA. */
export const getNextSetupSuffix = (suffix: string | null): string => {
  if (!suffix) {
    return 'A';
  }
  const prefix = suffix.slice(0, -1);
  const lastLetter = suffix.slice(-1);
  const nextLetter = SETUP_LETTERS.find(letter => letter > lastLetter);
  return nextLetter ? prefix + nextLetter : `${getNextSetupSuffix(prefix)}A`;
};

/** Orders suffixes by their position in the sequence: none, Z, AA. */
export const compareSetupSuffixes = (
  first: string | null,
  second: string | null,
): number => {
  const [left, right] = [first ?? '', second ?? ''];
  return (
    left.length - right.length || Number(left > right) - Number(left < right)
  );
};

/**
 * `24A` or `104/24A` (US), `312` or `104 / 312` (UK). Empty when `slate` has
 * neither a scene nor a slate number.
 */
export const formatSlateLabel = ({
  episode,
  scene,
  setupSuffix,
  slateNumber,
}: Slate): string => {
  if (slateNumber !== null) {
    return episode ? `${episode} / ${slateNumber}` : `${slateNumber}`;
  }
  if (!scene) {
    return '';
  }
  return `${episode ? `${episode}/` : ''}${scene}${setupSuffix ?? ''}`;
};

/**
 * Equal for the takes of one setup. The number alone identifies a UK setup, and
 * scene `10A` differs from scene `10`, setup `A`.
 */
export const getSlateKey = ({
  episode,
  scene,
  setupSuffix,
  slateNumber,
}: Slate): string =>
  slateNumber === null
    ? `US\n${episode ?? ''}\n${scene ?? ''}\n${setupSuffix ?? ''}`
    : `UK\n${episode ?? ''}\n${slateNumber}`;

/** Equal for takes that post cannot tell apart by name: one camera, slate and take number. */
export const getTakeKey = (take: Take, cameras: RowGroups<Camera>): string => {
  const cameraKey = cameras.byRowId[take.cameraId]?.key ?? take.cameraId;
  return `${cameraKey}\n${take.takeNumber}\n${getSlateKey(take)}`;
};

/**
 * The ids of the `takes` that share a camera, slate and take number with another
 * of `takes`. False clips have no take number and are never included.
 */
export const findRepeatedTakes = (
  takes: readonly Take[],
  cameras: RowGroups<Camera>,
): Set<string> => {
  const firstIdByKey = new Map<string, string>();
  const repeatedIds = new Set<string>();
  for (const take of takes) {
    if (take.takeNumber === null) {
      continue;
    }
    const key = getTakeKey(take, cameras);
    const firstId = firstIdByKey.get(key);
    if (firstId === undefined) {
      firstIdByKey.set(key, take.id);
    } else {
      repeatedIds.add(firstId).add(take.id);
    }
  }
  return repeatedIds;
};
