import {Navigation} from 'react-native-navigation';
import {createNavigation} from './navigation';

jest.mock('react-native-navigation', () => ({
  OptionsModalPresentationStyle: {fullScreen: 'fullScreen'},
  Navigation: {
    dismissAllModals: jest.fn(),
    dismissModal: jest.fn(),
    events: jest.fn(),
    mergeOptions: jest.fn(),
    pop: jest.fn(),
    popTo: jest.fn(),
    popToRoot: jest.fn(),
    push: jest.fn(),
    showModal: jest.fn(),
  },
}));

const PARAMS = {projectId: 'project1'};

const setUp = () => {
  jest.resetAllMocks();
  const listeners = {};
  const createRegistrar = (_target, name) => listener => {
    listeners[name] = listener;
  };
  Navigation.events.mockReturnValue(new Proxy({}, {get: createRegistrar}));
  const navigation = createNavigation();
  return {
    navigation,
    emit: (eventName, event) =>
      listeners[`register${eventName}Listener`](event),
    async pushScreen(parentId = 'Projects') {
      await navigation.push(parentId, 'Rolls', PARAMS);
      return Navigation.push.mock.lastCall[1].component.id;
    },
    async showModal() {
      await navigation.showModal('Paywall', {});
      const {stack} = Navigation.showModal.mock.lastCall[0];
      return {stack, screenId: stack.children[0].component.id};
    },
    recordEvents(screenId) {
      const events = [];
      navigation.subscribeToScreen(screenId, event => events.push(event));
      return events;
    },
  };
};

describe('push', () => {
  it('passes the params as props', async () => {
    await setUp().pushScreen();

    expect(Navigation.push).toHaveBeenCalledWith('Projects', {
      component: {id: expect.any(String), name: 'Rolls', passProps: PARAMS},
    });
  });

  it('opens one screen on a double tap', async () => {
    const {pushScreen} = setUp();

    await Promise.all([pushScreen(), pushScreen()]);

    expect(Navigation.push).toHaveBeenCalledTimes(1);
  });

  it('works again after a command that never settles', async () => {
    const {navigation, pushScreen} = setUp();
    Navigation.push.mockReturnValueOnce(new Promise(() => undefined));
    void navigation.push('Projects', 'Rolls', PARAMS);
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2000);

    await pushScreen();

    now.mockRestore();
    expect(Navigation.push).toHaveBeenCalledTimes(2);
  });
});

describe('close', () => {
  it('pops a pushed screen once', async () => {
    const {navigation, pushScreen} = setUp();
    const screenId = await pushScreen();

    await Promise.all([navigation.close(screenId), navigation.close(screenId)]);

    expect(Navigation.pop.mock.calls).toEqual([[screenId]]);
  });

  it('pops a covered screen together with those above it', async () => {
    const {navigation, pushScreen} = setUp();
    const screenId = await pushScreen();
    await pushScreen(screenId);

    await navigation.close(screenId);

    expect(Navigation.popTo).toHaveBeenCalledWith('Projects');
  });

  it('does nothing after the user has gone back', async () => {
    const {navigation, pushScreen, emit} = setUp();
    const screenId = await pushScreen();
    emit('ScreenPopped', {componentId: screenId});

    await navigation.close(screenId);

    expect(Navigation.pop).not.toHaveBeenCalled();
  });

  it('dismisses a modal', async () => {
    const {navigation, showModal} = setUp();
    const {screenId} = await showModal();

    await navigation.close(screenId);

    expect(Navigation.dismissModal).toHaveBeenCalledWith(screenId);
  });

  it('does nothing after Android back has dismissed the modal', async () => {
    const {navigation, showModal, emit} = setUp();
    const {stack, screenId} = await showModal();
    emit('ModalDismissed', {componentId: stack.id});

    await navigation.close(screenId);

    expect(Navigation.dismissModal).not.toHaveBeenCalled();
  });
});

it('replaces a screen by pushing onto its parent', async () => {
  const {navigation, pushScreen} = setUp();
  const screenId = await pushScreen();

  await navigation.replace(screenId, 'ProjectHome', PARAMS);

  expect(Navigation.pop).toHaveBeenCalledWith(screenId, {
    animations: {pop: {enabled: false}},
  });
  expect(Navigation.push.mock.lastCall).toMatchObject([
    'Projects',
    {component: {name: 'ProjectHome'}},
  ]);
});

it('shows a full-screen modal with a labelled close button', async () => {
  const {stack} = await setUp().showModal();

  expect(stack.options.modalPresentationStyle).toBe('fullScreen');
  expect(stack.children[0].component.options.topBar.leftButtons).toMatchObject([
    {id: 'close', accessibilityLabel: 'Close'},
  ]);
});

it('pops a tab to its root', async () => {
  const {navigation, pushScreen} = setUp();
  await pushScreen();

  await navigation.popToRoot('Projects');

  expect(Navigation.popToRoot).toHaveBeenCalledWith('Projects');
});

it('selects a tab by its index', () => {
  setUp().navigation.selectTab('Reports');

  expect(Navigation.mergeOptions).toHaveBeenCalledWith('Reports', {
    bottomTabs: {currentTabIndex: 2},
  });
});

describe('setTopBar', () => {
  it.each([
    [{title: 'Rolls'}, {topBar: {title: {text: 'Rolls'}}}],
    [{actionLabel: null}, {topBar: {rightButtons: []}}],
    [
      {actionLabel: 'Edit'},
      {topBar: {rightButtons: [expect.objectContaining({text: 'Edit'})]}},
    ],
    [
      {isCloseIntercepted: true},
      {
        topBar: {backButton: {popStackOnPress: false, color: '#FFB224'}},
        popGesture: false,
        hardwareBackButton: {
          popStackOnPress: false,
          dismissModalOnPress: false,
        },
      },
    ],
  ])('merges only the options of %j', (options, expectedOptions) => {
    setUp().navigation.setTopBar('screen1', options);

    expect(Navigation.mergeOptions).toHaveBeenCalledWith(
      'screen1',
      expectedOptions,
    );
  });
});

describe('screen events', () => {
  it('emits the events of the subscribed screen only', () => {
    const {emit, recordEvents} = setUp();
    const events = recordEvents('Log');

    emit('ComponentDidAppear', {componentId: 'Log'});
    emit('NavigationButtonPressed', {componentId: 'Log', buttonId: 'action'});
    emit('ComponentDidDisappear', {componentId: 'Log'});
    emit('ComponentDidAppear', {componentId: 'Reports'});

    expect(events).toEqual(['appear', 'actionPress', 'disappear']);
  });

  it('emits appear to a subscriber of an already visible screen', () => {
    const {emit, recordEvents} = setUp();

    emit('ComponentDidAppear', {componentId: 'Log'});

    expect(recordEvents('Log')).toEqual(['appear']);
  });

  it.each(['RNN.back', 'RNN.hardwareBackButton', 'close'])(
    'emits closeRequest for %s while closing is intercepted',
    async buttonId => {
      const {navigation, showModal, emit, recordEvents} = setUp();
      const {screenId} = await showModal();
      const events = recordEvents(screenId);
      navigation.setTopBar(screenId, {isCloseIntercepted: true});

      emit('NavigationButtonPressed', {componentId: screenId, buttonId});

      expect(events).toEqual(['closeRequest']);
    },
  );
});

describe('a modal over a visible screen', () => {
  const setUpVisibleScreen = () => {
    const {emit, recordEvents, showModal} = setUp();
    emit('ComponentDidAppear', {componentId: 'Log'});
    return {showModal, events: recordEvents('Log')};
  };

  it('covers the screen before it is presented, so that a sheet closes', async () => {
    const {showModal, events} = setUpVisibleScreen();

    const presentation = showModal();

    expect(events).toEqual(['appear', 'disappear']);
    await presentation;
  });

  it('uncovers the screen when it cannot be presented', async () => {
    const {showModal, events} = setUpVisibleScreen();
    Navigation.showModal.mockRejectedValue(new Error('No activity'));

    await expect(showModal()).rejects.toThrow('No activity');

    expect(events).toEqual(['appear', 'disappear', 'appear']);
  });
});

it('dismisses a modal that would cover the selected tab', async () => {
  const {navigation, showModal} = setUp();
  await showModal();

  navigation.selectTab('Log');

  expect(Navigation.dismissAllModals).toHaveBeenCalledTimes(1);
});
