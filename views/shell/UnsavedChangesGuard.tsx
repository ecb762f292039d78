import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {useServices} from '../../store/hooks';
import {messages} from './messages';
import {useScreenId} from './ScreenContext';
import {useScreenEvent} from './useScreenEvent';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
}

/** Asks before the back button or Android back closes an edited form. */
export const UnsavedChangesGuard: FC<UnsavedChangesGuardProps> = ({
  hasChanges,
}) => {
  const {formatMessage} = useIntl();
  const {navigation} = useServices();
  const screenId = useScreenId();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    if (!hasChanges) {
      return undefined;
    }
    navigation.setTopBar(screenId, {isCloseIntercepted: true});
    // A form can unmount while its screen stays, when its row is deleted.
    return () => navigation.setTopBar(screenId, {isCloseIntercepted: false});
  }, [navigation, screenId, hasChanges]);
  useScreenEvent('closeRequest', () => setIsConfirming(true));

  return (
    isConfirming && (
      <ConfirmSheet
        title={formatMessage(messages.discardTitle)}
        message={formatMessage(messages.discardMessage)}
        confirmLabel={formatMessage(messages.discard)}
        cancelLabel={formatMessage(messages.keepEditing)}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          navigation.close(screenId);
        }}
        onClose={() => setIsConfirming(false)}
      />
    )
  );
};
