import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from './AppText';
import {Button} from './Button';
import {messages} from './messages';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** A second way to go ahead, between the confirm and cancel buttons. */
  alternative?: {label: string; onPress: () => void};
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export const ConfirmSheet: FC<ConfirmSheetProps> = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  alternative,
  onConfirm,
  onClose,
  children,
}) => {
  const {formatMessage} = useIntl();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          {alternative && (
            <Button variant="secondary" isDisabled={isBusy} {...alternative} />
          )}
          <Button
            label={cancelLabel ?? formatMessage(messages.cancel)}
            variant={alternative ? 'text' : 'secondary'}
            onPress={onClose}
          />
        </>
      }>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
};
