import {createSelector} from '@reduxjs/toolkit';
import {getLogPosition} from '../domain/logPosition';
import type {LogContext, LogPosition} from '../domain/logPosition';
import {getReaderPosition} from '../domain/readerPosition';
import type {Camera, Roll, ShootDay} from '../domain/rows';
import {toShootDate} from '../domain/shootDate';
import {formatSlateLabel} from '../domain/slate';
import {selectLogState} from './logStates';
import {isDayLoaded} from './projectRows';
import {
  selectCameraGroups,
  selectCanWrite,
  selectDayGroups,
  selectDayIdsByRoll,
  selectProject,
  selectProjectRows,
  selectRollGroups,
  selectTakesByDay,
} from './rowSelectors';
import type {RootState} from './types';

export interface LogSnapshot {
  context: LogContext;
  position: LogPosition;
}

/** What the next take of the camera on screen will carry. */
export interface CurrentPosition {
  day: ShootDay | null;
  camera: Camera | null;
  roll: Roll | null;
  slateLabel: string | null;
  takeNumber: number | null;
  clipNumber: number | null;
}

/** `null` once the project is deleted or purged. */
export const selectLogSnapshot = createSelector(
  [
    selectProject,
    selectLogState,
    selectCameraGroups,
    selectRollGroups,
    selectDayGroups,
    selectTakesByDay,
    selectDayIdsByRoll,
    selectCanWrite,
    () => toShootDate(Date.now()),
  ],
  (
    project,
    logState,
    cameras,
    rolls,
    days,
    takesByDay,
    dayIdsByRoll,
    canWrite,
    today,
  ): LogSnapshot | null => {
    if (!project) {
      return null;
    }
    const context = {
      project,
      logState,
      cameras,
      rolls,
      days,
      takesByDay,
      dayIdsByRoll,
      today,
    };
    const position = canWrite
      ? getLogPosition(context)
      : getReaderPosition(context);
    return {context, position};
  },
);

export const selectCurrentPosition = createSelector(
  [selectLogSnapshot],
  (snapshot): CurrentPosition => {
    const position = snapshot?.position;
    const current = position?.current;
    const slateLabel = (position && formatSlateLabel(position.slate)) || null;
    return {
      day: position?.day?.row ?? null,
      camera: current?.camera.row ?? null,
      roll: current?.roll?.row ?? null,
      slateLabel,
      takeNumber: current && slateLabel ? current.takeNumber : null,
      clipNumber: current?.roll ? current.clipNumber : null,
    };
  },
);

/** The days that the current take and clip numbers depend on and that are not loaded. */
export const selectMissingLogDayIds = (
  state: RootState,
  projectId: string,
): string[] => {
  const currentDayIds =
    selectLogSnapshot(state, projectId)?.position.day?.ids ?? [];
  const projectRows = selectProjectRows(state, projectId);
  return [
    ...currentDayIds,
    ...selectLogState(state, projectId).lastClipDayIds,
  ].filter(dayId => !isDayLoaded(projectRows, dayId));
};
