import {createSelectorCreator, lruMemoize} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';
import union from 'lodash/union';
import {DEFAULT_REPORT_SELECTION} from '../domain/reportOptions';
import type {ReportSelection} from '../domain/reportOptions';
import type {Take} from '../domain/rows';
import {planReport} from '../reports/planReport';
import type {ReportPlan} from '../reports/planReport';
import type {ReportSource} from '../reports/reportSource';
import {selectCurrentPosition} from './logSelectors';
import {selectReportFormats} from './preferences';
import {selectReportChoice} from './reportSelection';
import {
  selectCameraGroups,
  selectDayGroups,
  selectDayIdsByRoll,
  selectProject,
  selectProjectTables,
  selectRollGroups,
  selectTakeCountsByDay,
  selectTakesByDay,
} from './rowSelectors';
import {selectIsDownloading, selectProjectSyncStatus} from './syncStatus';
import type {RootState} from './types';

/** Keeps one result: a plan refers to every take that it reports. */
const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

const STALE_SYNC_AGE_MS = 10 * millisecondsInMinute;

export const selectCurrentDayId = (
  state: RootState,
  projectId: string,
): string | null => selectCurrentPosition(state, projectId).day?.id ?? null;

/** Returns to the current day when the log moves to another day or project. */
export const selectReportSelection = createSelector(
  [
    selectReportChoice,
    selectCurrentDayId,
    (_: RootState, projectId: string) => projectId,
  ],
  (choice, currentDayId, projectId): ReportSelection =>
    choice?.projectId === projectId && choice.currentDayId === currentDayId
      ? choice.selection
      : {...DEFAULT_REPORT_SELECTION, dayId: currentDayId},
);

/** `null` once the project is deleted or purged. */
export const selectReportSource = createSelector(
  [
    selectProject,
    selectProjectTables,
    selectDayGroups,
    selectCameraGroups,
    selectRollGroups,
  ],
  (project, tables, days, cameras, rolls): ReportSource | null =>
    project ? {project, tables, days, cameras, rolls} : null,
);

/** The stored day ids that the selection covers. */
export const selectReportDayIds = createSelector(
  [selectReportSelection, selectDayGroups, selectTakeCountsByDay],
  ({dayId}, days, takeCounts): string[] =>
    dayId === null
      ? Object.keys(takeCounts)
      : (days.byRowId[dayId]?.ids ?? [dayId]),
);

/** The selected days, and the loaded days that share a roll with one of them. */
const selectRelatedDayIds = createSelector(
  [selectReportDayIds, selectRollGroups, selectDayIdsByRoll],
  (dayIds, rolls, dayIdsByRoll): string[] => {
    const selectedIds = new Set(dayIds);
    const rollDayIds = rolls.all
      .map(({ids}) => ids.flatMap(rollId => dayIdsByRoll[rollId] ?? []))
      .filter(ids => ids.length > 1 && ids.some(id => selectedIds.has(id)));
    return union(dayIds, rollDayIds.flat());
  },
);

/** The takes of the related days; `null` until the selected days are loaded. */
export const selectReportDayTakes = createSelector(
  [
    selectReportDayIds,
    selectRelatedDayIds,
    selectTakesByDay,
    selectTakeCountsByDay,
  ],
  (dayIds, relatedDayIds, takesByDay, takeCounts): Take[] | null =>
    dayIds.every(dayId => dayId in takesByDay || !takeCounts[dayId])
      ? relatedDayIds.flatMap(dayId => takesByDay[dayId] ?? [])
      : null,
);

/** `null` while takes are loading, and once the project is gone. */
export const selectReportPlan = createSelector(
  [
    selectReportSource,
    selectReportDayTakes,
    selectReportSelection,
    selectReportFormats,
  ],
  (source, takes, selection, formats): ReportPlan | null =>
    source && takes && planReport(source, takes, selection, formats),
);

/** True when takes that exist on the server may not be on this device yet. */
export const selectIsSyncStale = (
  state: RootState,
  projectId: string,
  now: number,
): boolean => {
  const {phase, lastSyncedAt} = selectProjectSyncStatus(state, projectId);
  const isReceivingChanges = phase === 'synced' || phase === 'pending';
  const isRecent =
    lastSyncedAt !== null && now - lastSyncedAt < STALE_SYNC_AGE_MS;
  const isShared = selectProject(state, projectId)?.isShared ?? false;
  return (
    selectIsDownloading(state, projectId) ||
    (isShared && !isReceivingChanges && !isRecent)
  );
};
