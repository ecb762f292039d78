import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {useAppSelector, useServices} from '../store/hooks';
import {selectShouldPresentInvite} from '../store/invite';
import {selectProject} from '../store/rowSelectors';
import {selectOpenProjectId} from '../store/session';
import type {RootState} from '../store/types';
import {useScreenEvent} from '../views/shell/useScreenEvent';

const selectLiveOpenProjectId = (state: RootState): string | null => {
  const projectId = selectOpenProjectId(state);
  return projectId !== null && selectProject(state, projectId)
    ? projectId
    : null;
};

/**
 * Navigation that follows the state instead of a press. It is mounted in the
 * first tab, because it must run only while the tabs exist.
 */
export const TabsCoordinator: FC = () => {
  const {navigation} = useServices();
  const [hasAppeared, setHasAppeared] = useState(false);
  useScreenEvent('appear', () => setHasAppeared(true));

  const shouldPresentInvite = useAppSelector(selectShouldPresentInvite);
  useEffect(() => {
    if (hasAppeared && shouldPresentInvite) {
      navigation.showModal('AcceptInvite', {});
    }
  }, [hasAppeared, navigation, shouldPresentInvite]);

  // Screens pushed for one project must not outlive it as the open project.
  const projectId = useAppSelector(selectLiveOpenProjectId);
  const previousProjectId = useRef(projectId);
  useEffect(() => {
    if (
      previousProjectId.current !== null &&
      previousProjectId.current !== projectId
    ) {
      navigation.popToRoot('Log');
      navigation.popToRoot('Reports');
      if (projectId === null) {
        navigation.popToRoot('Projects');
      }
    }
    previousProjectId.current = projectId;
  }, [navigation, projectId]);

  return null;
};
