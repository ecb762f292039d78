import {weakMapMemoize} from '@reduxjs/toolkit';
import sumBy from 'lodash/sumBy';
import type {RowGroups} from '../../domain/rowGroups';
import type {Lens, Roll, RowsById, Take} from '../../domain/rows';
import {createTakePredicates} from '../../domain/search';
import type {Predicate} from '../../domain/search';
import {createYielder} from '../../helpers/yieldToEventLoop';
import type {TakeDay} from '../../store/takeSections';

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

interface ClipCounts {
  clipCount: number;
  circledCount: number;
}

export interface DayMatches extends ClipCounts {
  takeDay: TakeDay;
  isMatch: Predicate<Take>;
}

export interface TakeMatches extends ClipCounts {
  filter: TakeFilter;
  /** The days with a match. */
  days: DayMatches[];
}

/** One filter, with its result cached for each day. */
export interface TakeSearch {
  /** Fills the cache in the background. Stops early when `signal` is aborted. */
  prepareDays(takeDays: TakeDay[], signal: AbortSignal): Promise<void>;
  /** Searches only the days that are not in the cache. */
  findMatches(takeDays: TakeDay[]): TakeMatches;
}

const createDayMatcher = (isMatch: Predicate<Take>) =>
  weakMapMemoize((takeDay: TakeDay): DayMatches => {
    const takes = takeDay.takes.filter(isMatch);
    return {
      takeDay,
      isMatch,
      clipCount: takes.length,
      circledCount: takes.filter(({circled}) => circled).length,
    };
  });

export const createTakeSearch = (
  filter: TakeFilter,
  lenses: RowsById<Lens>,
  rolls: RowGroups<Roll>,
): TakeSearch => {
  const {query, dayId, rollId, isCircledOnly} = filter;
  const dayMatchers = createTakePredicates(query, lenses).map(matchesQuery =>
    createDayMatcher(
      take =>
        (!isCircledOnly || take.circled) &&
        (rollId === null || rolls.byRowId[take.rollId]?.row.id === rollId) &&
        matchesQuery(take),
    ),
  );
  const isSelectedDay = ({day}: TakeDay): boolean =>
    dayId === null || day?.id === dayId;

  return {
    async prepareDays(takeDays, signal) {
      const yieldIfDue = createYielder();
      for (const takeDay of takeDays.filter(isSelectedDay)) {
        if (signal.aborted) {
          return;
        }
        dayMatchers.forEach(matchDay => matchDay(takeDay));
        await yieldIfDue();
      }
    },
    findMatches(takeDays) {
      const selectedDays = takeDays.filter(isSelectedDay);
      const days =
        dayMatchers
          .map(matchDay =>
            selectedDays
              .map(takeDay => matchDay(takeDay))
              .filter(({clipCount}) => clipCount > 0),
          )
          .find(matchingDays => matchingDays.length > 0) ?? [];
      return {
        filter,
        days,
        clipCount: sumBy(days, 'clipCount'),
        circledCount: sumBy(days, 'circledCount'),
      };
    },
  };
};
