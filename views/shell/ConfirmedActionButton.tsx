import {useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import type {ButtonVariant} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {ActionOptions} from './useAction';
import {useBusyAction} from './useBusyAction';

interface ConfirmedActionButtonProps extends ActionOptions {
  label: string;
  variant?: ButtonVariant;
  confirmTitle: string;
  /** Names the consequence. */
  confirmMessage: string;
  action: () => Promise<unknown>;
}

/** A button for what cannot be undone: it asks first and reports a failure. */
export const ConfirmedActionButton: FC<ConfirmedActionButtonProps> = ({
  label,
  variant = 'dangerQuiet',
  confirmTitle,
  confirmMessage,
  action,
  ...actionOptions
}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const [isBusy, runAction] = useBusyAction();

  const confirmAction = async (): Promise<void> => {
    await runAction(action, actionOptions);
    setIsConfirming(false);
  };

  return (
    <>
      <Button
        variant={variant}
        label={label}
        isBusy={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={confirmTitle}
          message={confirmMessage}
          confirmLabel={label}
          isDestructive
          isBusy={isBusy}
          onConfirm={confirmAction}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
