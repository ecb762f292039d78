import {weakMapMemoize} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import type {RowGroups} from '../../domain/rowGroups';
import type {Roll, ShootDay} from '../../domain/rows';
import type {TakeDay} from '../../store/takeSections';

const getRollIds = weakMapMemoize(({takes}: TakeDay): string[] =>
  uniq(takes.map(({rollId}) => rollId)),
);

const getDayRolls = (takeDay: TakeDay, rolls: RowGroups<Roll>): Roll[] =>
  getRollIds(takeDay).flatMap(id => rolls.byRowId[id]?.row ?? []);

/** The days with takes on the roll `rollId`, or on any roll if it is `null`. */
export const listDayChoices = (
  takeDays: TakeDay[],
  rolls: RowGroups<Roll>,
  rollId: string | null,
): ShootDay[] =>
  takeDays
    .filter(
      takeDay =>
        rollId === null ||
        getDayRolls(takeDay, rolls).some(({id}) => id === rollId),
    )
    .flatMap(({day}) => day ?? []);

/** The rolls with takes on the day `dayId`, or on any day; newest day first. */
export const listRollChoices = (
  takeDays: TakeDay[],
  rolls: RowGroups<Roll>,
  dayId: string | null,
): Roll[] =>
  uniq(
    takeDays
      .filter(({day}) => dayId === null || day?.id === dayId)
      .flatMap(takeDay => sortBy(getDayRolls(takeDay, rolls), 'code')),
  );
