import type {Participant, Permission} from '../../domain/roles';
import type {AppDriver} from './AppDriver';

/** Changes the permission of the project's only participant, as its owner. */
export const setPermission = async (
  owner: AppDriver,
  projectId: string,
  permission: Permission,
): Promise<void> => {
  await owner.page.evaluate(
    async request => {
      const {remoteStore, serverFunctions} = window.previewControls.services;
      const [participant] = await new Promise<Participant[]>(
        (resolve, reject) =>
          remoteStore.subscribeToParticipants(
            request.projectId,
            resolve,
            reject,
          ),
      );
      await serverFunctions.callFunction('setPermission', {
        ...request,
        participantId: participant?.id ?? '',
      });
    },
    {projectId, permission},
  );
};
