import {weakMapMemoize} from '@reduxjs/toolkit';
import type {RowGroups} from '../../domain/rowGroups';
import type {Roll, Take} from '../../domain/rows';
import {getDaySections} from '../../store/takeSections';
import type {TakeSection} from '../../store/takeSections';
import type {DayMatches} from './takeSearch';

export type TakeListItem =
  | {type: 'header'; key: string; section: TakeSection; clipCount: number}
  | {
      type: 'take';
      key: string;
      take: Take;
      isFirst: boolean;
      isLast: boolean;
    };

export interface TakeList {
  items: TakeListItem[];
  /** The position of each section header in `items`. */
  headerIndexes: number[];
}

const buildSectionItems = (
  section: TakeSection,
  takes: Take[],
): TakeListItem[] => [
  {type: 'header', key: section.key, section, clipCount: takes.length},
  ...takes.map((take, index) => ({
    type: 'take' as const,
    key: take.id,
    take,
    isFirst: index === 0,
    isLast: index === takes.length - 1,
  })),
];

const buildDayItems = weakMapMemoize(
  ({takeDay, isMatch}: DayMatches, rolls: RowGroups<Roll>): TakeListItem[] =>
    getDaySections(takeDay, rolls).flatMap(section => {
      const takes = section.takes.filter(isMatch);
      return takes.length > 0 ? buildSectionItems(section, takes) : [];
    }),
);

/** Lists whole days, from the first, until there are `minItemCount` items. */
export const buildTakeList = (
  days: DayMatches[],
  minItemCount: number,
  rolls: RowGroups<Roll>,
): TakeList => {
  const items: TakeListItem[] = [];
  const headerIndexes: number[] = [];
  for (const dayMatches of days) {
    if (items.length >= minItemCount) {
      break;
    }
    for (const item of buildDayItems(dayMatches, rolls)) {
      if (item.type === 'header') {
        headerIndexes.push(items.length);
      }
      items.push(item);
    }
  }
  return {items, headerIndexes};
};
