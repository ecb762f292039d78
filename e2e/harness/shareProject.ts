import {parseInviteToken} from '../../domain/inviteLink';
import type {Permission} from '../../domain/roles';
import type {AuthUser} from '../../services/AuthService';
import type {AppDriver} from './AppDriver';
import {createEmailAddress, waitForInviteLink} from './inbox';

interface ShareOptions {
  owner: AppDriver;
  /** Signs in as a new subscribed user. Pass `owner` to use a single phone. */
  participant: AppDriver;
  projectId: string;
  permission: Permission;
}

/** Shares a project through the real functions, and opens it as the participant. */
export const shareProject = async ({
  owner,
  participant,
  projectId,
  permission,
}: ShareOptions): Promise<AuthUser> => {
  const email = createEmailAddress(permission);
  await owner.setBilling({status: 'active'});
  await owner.waitForSync();
  await owner.page.evaluate(
    request =>
      window.previewControls.services.serverFunctions.callFunction(
        'createInvite',
        request,
      ),
    {projectId, email, permission},
  );
  const link = await waitForInviteLink(email);
  const user = await participant.signIn({email, billing: {status: 'active'}});
  await participant.page.evaluate(
    token => window.previewControls.joinProject(token),
    parseInviteToken(link) ?? link,
  );
  return user;
};
