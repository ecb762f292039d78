import {useEffect} from 'react';
import type {FC} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  inviteScreenToggled,
  selectPendingInviteToken,
} from '../../store/invite';
import {closeInviteScreen} from '../../store/inviteThunks';
import {InviteLinkForm} from './InviteLinkForm';
import {InviteProgress} from './InviteProgress';

export const AcceptInvite: FC = () => {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectPendingInviteToken);

  useEffect(() => {
    dispatch(inviteScreenToggled(true));
    return () => dispatch(closeInviteScreen());
  }, [dispatch]);

  return token === null ? (
    <InviteLinkForm />
  ) : (
    <InviteProgress key={token} token={token} />
  );
};
