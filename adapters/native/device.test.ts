import SystemClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as SystemKeepAwake from '@sayem314/react-native-keep-awake';
import {trigger} from 'react-native-haptic-feedback';
import {clipboard, createConnectivity, haptics, keepAwake} from './device';

jest.mock('@react-native-clipboard/clipboard', () => ({getString: jest.fn()}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({
  HapticFeedbackTypes: new Proxy({}, {get: (_target, name) => name}),
  trigger: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it('reads the clipboard', async () => {
  SystemClipboard.getString.mockResolvedValue('123456');

  expect(await clipboard.readText()).toBe('123456');
});

describe('connectivity', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createConnectivity().subscribe(listener);

    NetInfo.addEventListener.mock.calls[0][0]({isConnected});

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('unsubscribes from NetInfo', () => {
    const unsubscribe = jest.fn();
    NetInfo.addEventListener.mockReturnValue(unsubscribe);

    createConnectivity().subscribe(jest.fn())();

    expect(unsubscribe).toHaveBeenCalled();
  });

  it('turns the reachability probe off', () => {
    createConnectivity();

    const [configuration] = NetInfo.configure.mock.calls[0];
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

it.each([
  ['selection', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s feedback as %s, never as a vibration', (feedback, type) => {
  haptics.playFeedback(feedback);

  expect(trigger).toHaveBeenCalledWith(type, {enableVibrateFallback: false});
});

it.each([
  [true, 'activateKeepAwake'],
  [false, 'deactivateKeepAwake'],
])('maps keepAwake.setEnabled(%s) to %s', (isEnabled, functionName) => {
  keepAwake.setEnabled(isEnabled);

  expect(SystemKeepAwake[functionName]).toHaveBeenCalledTimes(1);
});
