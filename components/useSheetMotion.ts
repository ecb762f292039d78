import {useEffect, useMemo, useState} from 'react';
import {Animated, Easing, PanResponder} from 'react-native';
import type {GestureResponderHandlers} from 'react-native';

const ENTRY_OFFSET = 80;
const DISMISS_DISTANCE = 80;
const DRAG_THRESHOLD = 6;

interface SheetMotion {
  translateY: Animated.Value;
  dragHandlers: GestureResponderHandlers;
}

const slideToRest = (translateY: Animated.Value): void =>
  Animated.timing(translateY, {
    toValue: 0,
    duration: 160,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();

/** Slides a sheet in on mount and calls `onClose` when it is dragged down. */
export const useSheetMotion = (onClose: () => void): SheetMotion => {
  const [translateY] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => slideToRest(translateY), [translateY]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        // `Modal` claims every unclaimed touch, and a responder's descendants
        // are never asked again when that touch moves.
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, {dy}) => dy > DRAG_THRESHOLD,
        onPanResponderMove: (_, {dy}) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderTerminate: () => slideToRest(translateY),
        onPanResponderRelease: (_, {dy}) => {
          slideToRest(translateY);
          if (dy > DISMISS_DISTANCE) {
            onClose();
          }
        },
      }),
    [onClose, translateY],
  );
  return {translateY, dragHandlers: panResponder.panHandlers};
};
