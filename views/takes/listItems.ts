import {weakMapMemoize} from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy';
import type {Lens, RowsById, Take} from '../../domain/rows';
import {searchTakes} from '../../domain/search';
import type {TakeSection} from '../../store/takeSections';

export interface TakeFilter {
  query: string;
  dayId: string | null;
  rollId: string | null;
  isCircledOnly: boolean;
}

export const EMPTY_TAKE_FILTER: TakeFilter = {
  query: '',
  dayId: null,
  rollId: null,
  isCircledOnly: false,
};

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
  clipCount: number;
  circledCount: number;
}

export interface SectionedTakeList extends TakeList {
  /** The position of each section header in `items`. */
  headerIndexes: number[];
}

const isCircled = ({circled}: Take): boolean => circled;

/** Cached by array, so an unfiltered section is built once while days load. */
const buildSectionList = weakMapMemoize(
  (takes: Take[], section: TakeSection): TakeList => ({
    items: [
      {type: 'header', key: section.key, section, clipCount: takes.length},
      ...takes.map((take, index) => ({
        type: 'take' as const,
        key: take.id,
        take,
        isFirst: index === 0,
        isLast: index === takes.length - 1,
      })),
    ],
    clipCount: takes.length,
    circledCount: takes.filter(isCircled).length,
  }),
);

export const buildTakeList = (
  allSections: TakeSection[],
  {query, dayId, rollId, isCircledOnly}: TakeFilter,
  lenses: RowsById<Lens>,
): SectionedTakeList => {
  const sections = allSections.filter(
    ({day, roll}) =>
      (dayId === null || day?.id === dayId) &&
      (rollId === null || roll?.id === rollId),
  );
  const matches = searchTakes(
    sections.map(({takes}) =>
      isCircledOnly ? takes.filter(isCircled) : takes,
    ),
    query,
    lenses,
  );
  const sectionLists = sections.flatMap((section, index) => {
    const takes = matches[index] ?? [];
    return takes.length > 0 ? [buildSectionList(takes, section)] : [];
  });
  const items: TakeListItem[] = [];
  const headerIndexes: number[] = [];
  for (const list of sectionLists) {
    headerIndexes.push(items.length);
    items.push(...list.items);
  }
  return {
    items,
    headerIndexes,
    clipCount: sumBy(sectionLists, 'clipCount'),
    circledCount: sumBy(sectionLists, 'circledCount'),
  };
};
