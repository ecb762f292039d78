import {useEffect} from 'react';
import {useAppDispatch} from '../../store/hooks';
import {loadProjectTakes} from '../../store/rowThunks';
import {useAction} from '../shell/useAction';
import {messages} from './messages';

/** Starts loading every take of the project, and reports a failure. */
export const useAllTakesLoad = (projectId: string): void => {
  const dispatch = useAppDispatch();
  const runAction = useAction();
  useEffect(() => {
    runAction(() => dispatch(loadProjectTakes(projectId)), {
      failureMessage: messages.loadFailed,
    });
  }, [dispatch, projectId, runAction]);
};
