import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {messages} from './messages';

interface DiscardSheetProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Asks before unsaved input is dropped. */
export const DiscardSheet: FC<DiscardSheetProps> = ({
  onDiscard,
  onKeepEditing,
}) => {
  const {formatMessage} = useIntl();
  return (
    <ConfirmSheet
      title={formatMessage(messages.discardTitle)}
      message={formatMessage(messages.discardMessage)}
      confirmLabel={formatMessage(messages.discard)}
      cancelLabel={formatMessage(messages.keepEditing)}
      isDestructive
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
};
