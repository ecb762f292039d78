import {useCallback} from 'react';
import {useAppDispatch, useServices} from '../../store/hooks';
import {openProject} from '../../store/sessionThunks';

/** Opens a project and shows its Project Home, from any screen. */
export const useShowProject = (): ((projectId: string) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const {navigation} = useServices();
  return useCallback(
    async projectId => {
      await dispatch(openProject(projectId));
      navigation.selectTab('Projects');
      await navigation.popToRoot('Projects');
      await navigation.push('Projects', 'ProjectHome', {projectId});
    },
    [dispatch, navigation],
  );
};
