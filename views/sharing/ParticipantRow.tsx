import {millisecondsInDay} from 'date-fns/constants';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Avatar} from '../../components/Avatar';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import type {Participant} from '../../domain/roles';
import {messages} from './messages';

interface ParticipantRowProps {
  participant: Participant;
  /** A change to this participant is on its way to the server. */
  isBusy: boolean;
  onManage: () => void;
}

export const ParticipantRow: FC<ParticipantRowProps> = ({
  participant,
  isBusy,
  onManage,
}) => {
  const {formatMessage} = useIntl();
  const {email, status, inviteExpiresAt} = participant;
  const permission = formatMessage(messages[participant.permission]);
  const remainingMs = (inviteExpiresAt ?? 0) - Date.now();
  const inviteStatus = formatMessage(
    remainingMs > 0 ? messages.invitePending : messages.inviteExpired,
    {
      dayCount: Math.round(remainingMs / millisecondsInDay),
    },
  );

  const statusLabel =
    status === 'active' ? formatMessage(messages.active) : inviteStatus;

  return (
    <ListRow
      leading={<Avatar email={email} />}
      title={email}
      isTitleSingleLine
      subtitle={isBusy ? formatMessage(messages.updating) : statusLabel}
      subtitleColor={status === 'active' ? 'textSecondary' : 'accent'}
      trailing={
        <Chip
          isRaised
          isDisabled={isBusy}
          label={permission}
          trailingIcon={ChevronDown}
          accessibilityLabel={formatMessage(messages.manage, {
            email,
            permission,
          })}
          onPress={onManage}
        />
      }
    />
  );
};
