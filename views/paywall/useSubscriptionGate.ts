import {useRef} from 'react';
import {useAppDispatch} from '../../store/hooks';
import {checkSubscriptionAccess} from '../../store/subscriptionThunks';
import {useNavigation} from '../shell/useNavigation';

/** Runs an action now for a subscriber, and otherwise after a purchase. */
export const useSubscriptionGate = (): ((
  action: () => void,
) => Promise<void>) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isChecking = useRef(false);
  return async action => {
    if (isChecking.current) {
      return;
    }
    isChecking.current = true;
    const hasAccess = await dispatch(checkSubscriptionAccess());
    isChecking.current = false;
    if (hasAccess) {
      action();
    } else {
      await navigation.showModal('Paywall', {onSubscribed: action});
    }
  };
};
