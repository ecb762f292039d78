import {formatSlateLabel} from '../domain/slate';
import {TAKE_FLAGS} from '../domain/rows';
import type {CrewMember, Lens, Take} from '../domain/rows';
import {
  TAKE_FLAG_CODES,
  formatClip,
  formatFocalRange,
} from '../domain/takeLabels';
import type {ReportSource} from './reportSource';
import type {RollSegment} from './segments';

/** A take with the rows that it refers to: one row of a report. */
export interface Clip {
  take: Take;
  lens: Lens | null;
  segment: RollSegment;
  source: ReportSource;
}

export const compareClipOrder = (first: Take, second: Take): number =>
  first.clipNumber - second.clipNumber || first.createdAt - second.createdAt;

/** In the order of `segments`, and by clip number within each. */
export const listClips = (
  source: ReportSource,
  segments: readonly RollSegment[],
): Clip[] =>
  segments.flatMap(segment =>
    [...segment.takes].sort(compareClipOrder).map(take => ({
      take,
      lens: (take.lensId && source.tables.lenses[take.lensId]) || null,
      segment,
      source,
    })),
  );

export const getFilterNames = ({take, source}: Clip): string[] =>
  take.filterIds.flatMap(id => source.tables.filters[id]?.name ?? []);

export const getLutName = ({take, source}: Clip): string | undefined =>
  take.lutId === null ? undefined : source.tables.luts[take.lutId]?.name;

export const getFlagCodes = ({flags}: Take): string[] =>
  flags.length === 0
    ? []
    : TAKE_FLAGS.filter(flag => flags.includes(flag)).map(
        flag => TAKE_FLAG_CODES[flag],
      );

export const getCrew = (
  source: ReportSource,
  {roll}: RollSegment,
): CrewMember[] =>
  roll?.crewMemberIds.flatMap(id => source.tables.crew[id] ?? []) ?? [];

/** `Set 2`; a zoom adds its range, since the Lens column shows the focal length used. */
export const formatLensSet = (lens: Lens): string =>
  lens.focalMaxMm === null
    ? lens.setName
    : `${lens.setName} ${formatFocalRange(lens)}`;

/** `24A/2`; `104/24A tk 2` when the slate has a slash; `C005` for a false clip. */
export const formatSlateAndTake = (take: Take): string => {
  if (take.takeNumber === null) {
    return formatClip(take.clipNumber);
  }
  const slateLabel = formatSlateLabel(take);
  return [slateLabel, take.takeNumber]
    .filter(Boolean)
    .join(slateLabel.includes('/') ? ' tk ' : '/');
};
