import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {OptionRow} from '../../components/OptionRow';
import {Sheet} from '../../components/Sheet';
import {PERMISSIONS} from '../../domain/roles';
import type {Participant, Permission} from '../../domain/roles';
import {messages} from './messages';

interface ParticipantSheetProps {
  participant: Participant;
  onPermissionChange: (permission: Permission) => void;
  onResend: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export const ParticipantSheet: FC<ParticipantSheetProps> = ({
  participant: {email, status, permission},
  onPermissionChange,
  onResend,
  onRemove,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={formatMessage(messages.removeTitle, {email})}
        message={formatMessage(
          status === 'active'
            ? messages.removeActiveMessage
            : messages.removeInvitedMessage,
        )}
        confirmLabel={formatMessage(messages.remove)}
        isDestructive
        onConfirm={onRemove}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={email}
      onClose={onClose}
      footer={
        <>
          {status === 'invited' && (
            <Button
              variant="secondary"
              label={formatMessage(messages.resend)}
              onPress={onResend}
            />
          )}
          <Button
            variant="danger"
            label={formatMessage(messages.remove)}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      {PERMISSIONS.map(value => (
        <OptionRow
          key={value}
          label={formatMessage(messages[value])}
          detail={formatMessage(messages[`${value}Hint`])}
          isSelected={value === permission}
          onPress={() =>
            value === permission ? onClose() : onPermissionChange(value)
          }
        />
      ))}
    </Sheet>
  );
};
