import {continueFromTake} from '../domain/draftOffers';
import {proposeNextSetup} from '../domain/logOffers';
import {correctSlate, startSetup} from '../domain/logTransitions';
import type {SlateCorrection} from '../domain/logTransitions';
import type {Slate, Take} from '../domain/rows';
import {commitLogChanges} from './logCommit';
import type {AppThunk} from './types';

export const startNextSetup = (projectId: string): AppThunk<Promise<void>> =>
  commitLogChanges(projectId, (logState, {context, position}) => ({
    logState: startSetup(
      logState,
      position,
      proposeNextSetup(context, position),
    ),
  }));

export const startScene = (
  projectId: string,
  slate: Slate,
): AppThunk<Promise<void>> =>
  commitLogChanges(projectId, (logState, {position}) => ({
    logState: startSetup(logState, position, slate),
  }));

export const saveSlateCorrection = (
  projectId: string,
  correction: SlateCorrection,
): AppThunk<Promise<void>> =>
  commitLogChanges(projectId, (logState, {position}) => ({
    logState: correctSlate(logState, position, correction),
  }));

export const continueLogging = (
  projectId: string,
  take: Take,
): AppThunk<Promise<void>> =>
  commitLogChanges(projectId, (logState, {context, position}) => ({
    logState: continueFromTake(logState, context, position, take),
  }));
