import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/Services';
import type {rootReducer} from './rootReducer';
import type {SessionHolder} from './sessionHolder';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkContext extends Services {
  /** Used by the session, row and sync thunks only. */
  sessionHolder: SessionHolder;
}

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
