import SystemClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {Clipboard} from '../../services/Clipboard';
import type {Connectivity} from '../../services/Connectivity';
import type {HapticFeedback, Haptics} from '../../services/Haptics';
import type {KeepAwake} from '../../services/KeepAwake';

export const clipboard: Clipboard = {
  readText: () => SystemClipboard.getString(),
};

export const createConnectivity = (): Connectivity => {
  // The probe would poll a third-party URL, and its result is never read.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // `null` is an unknown state, which must not show as offline.
      NetInfo.addEventListener(state => listener(state.isConnected ?? true)),
  };
};

const HAPTIC_TYPES: Record<HapticFeedback, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  // The fallback is a long vibration, which a microphone on set would record.
  playFeedback: feedback =>
    trigger(HAPTIC_TYPES[feedback], {enableVibrateFallback: false}),
};

export const keepAwake: KeepAwake = {
  setEnabled: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};
