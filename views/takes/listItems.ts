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
      isRepeated: boolean;
      isFirst: boolean;
      isLast: boolean;
    };

export interface TakeList {
  items: TakeListItem[];
  clipCount: number;
  circledCount: number;
}

export const buildTakeList = (
  allSections: TakeSection[],
  {query, dayId, rollId, isCircledOnly}: TakeFilter,
  lenses: RowsById<Lens>,
): TakeList => {
  const sections = allSections.filter(
    ({day, roll}) =>
      (dayId === null || day?.id === dayId) &&
      (rollId === null || roll?.id === rollId),
  );
  const candidates = sections
    .flatMap(({takes}) => takes)
    .filter(take => take.circled || !isCircledOnly);
  const matches = searchTakes(candidates, query, lenses);
  const matchSet = new Set(matches);

  const items: TakeListItem[] = [];
  for (const section of sections) {
    const takes = section.takes.filter(take => matchSet.has(take));
    if (takes.length > 0) {
      const {key} = section;
      items.push({type: 'header', key, section, clipCount: takes.length});
    }
    takes.forEach((take, index) =>
      items.push({
        type: 'take',
        key: take.id,
        take,
        isRepeated: section.repeatedIds.has(take.id),
        isFirst: index === 0,
        isLast: index === takes.length - 1,
      }),
    );
  }
  return {
    items,
    clipCount: matches.length,
    circledCount: matches.filter(({circled}) => circled).length,
  };
};
