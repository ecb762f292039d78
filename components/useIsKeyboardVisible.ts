import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** Whether the keyboard has opened since the component mounted, and is still open. */
export const useIsKeyboardVisible = (): boolean => {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    // Android has no events before the keyboard's animation.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
};
