import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {useServices} from '../../store/hooks';
import {DiscardSheet} from './DiscardSheet';
import {useScreenId} from './ScreenContext';
import {useScreenEvent} from './useScreenEvent';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
}

/** Asks before the back button or Android back closes an edited form. */
export const UnsavedChangesGuard: FC<UnsavedChangesGuardProps> = ({
  hasChanges,
}) => {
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
      <DiscardSheet
        onDiscard={() => {
          setIsConfirming(false);
          navigation.close(screenId);
        }}
        onKeepEditing={() => setIsConfirming(false)}
      />
    )
  );
};
