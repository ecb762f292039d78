import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {createNavigation} from '../adapters/native/navigation';
import {createNotices} from '../adapters/native/notices';
import {setPlatform} from '../adapters/native/testing/setPlatform';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {createFakeCustomToken} from '../dev/fakes/fakeServer';
import {
  buildLogState,
  buildProjectRows,
  PROJECT_ID,
  TEST_USER,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {addTestCleanup} from '../dev/testing/testCleanups';
import {selectPendingInviteToken} from '../store/invite';
import {selectAllTakes} from '../store/rowSelectors';
import {closeSession, signOut} from '../store/sessionThunks';
import {startApp} from './startApp';

configure({asyncUtilTimeout: 20_000});

const INVITE_TOKEN = 'a'.repeat(43);
const INVITE_LINK = `rollsheet://invite/${INVITE_TOKEN}`;

const getVisibleScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

const findVisibleText = text =>
  waitFor(() => getVisibleScreen().getByText(text));

const pressButton = async name => {
  const button = await waitFor(() =>
    getVisibleScreen().getByRole('button', {name}),
  );
  await act(async () => fireEvent.press(button));
};

const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

const selectTab = tab =>
  fireEvent.press(getVisibleScreen().getByTestId(`tab.${tab}`));

const launchApp = async (fakeServices = createFakeServices()) => {
  mockNativeComponents();
  Navigation.dismissAllOverlays();
  const setRoot = jest.spyOn(Navigation, 'setRoot').mockClear();
  const app = startApp({
    ...fakeServices,
    navigation: createNavigation(),
    notices: createNotices(),
  });
  addTestCleanup(() => app.store.dispatch(closeSession()));
  // The mock keeps the previous test's layout until a new root replaces it.
  await waitFor(() => expect(setRoot).toHaveBeenCalled());
  render(<ApplicationMock entryPoint={jest.fn()} />);
  await act(() => Promise.resolve());
  return app;
};

/** Starts on a device that holds a session and a project from an earlier run. */
const launchSignedIn = async () => {
  const {store, services} = await createTestStore({
    rows: buildProjectRows(),
    logState: buildLogState({scene: '24'}),
  });
  await store.dispatch(closeSession());
  const app = await launchApp(services);
  await waitFor(() => getVisibleScreen().getByTestId('tab.Log'));
  return app;
};

beforeEach(() => {
  setPlatform('ios');
  Linking.getInitialURL.mockResolvedValue(null);
});

it('shows the four tabs after a sign-in with a code', async () => {
  const {services} = await launchApp();
  Object.assign(services.serverFunctions.handlers, {
    requestCode: () => ({}),
    verifyCode: () => ({customToken: createFakeCustomToken(TEST_USER)}),
  });

  await enterText('Email address', TEST_USER.email);
  await pressButton('Email me a code');
  await enterText('Six-digit code', '123456');

  await findVisibleText('Create your first project');
  expect(
    getVisibleScreen()
      .getAllByTestId(/^tab\./)
      .map(tab => tab.props.testID),
  ).toEqual(['tab.Projects', 'tab.Log', 'tab.Reports', 'tab.Settings']);
});

it('logs a take on the Log tab', async () => {
  const {store} = await launchSignedIn();

  selectTab('Log');
  await pressButton(/^Next Take/);

  await waitFor(() =>
    expect(selectAllTakes(store.getState(), PROJECT_ID)).toMatchObject([
      {scene: '24', takeNumber: 1},
    ]),
  );
});

it('pushes a screen with its params and title', async () => {
  const {services} = await launchSignedIn();

  await act(() =>
    services.navigation.push('Projects', 'Rolls', {projectId: PROJECT_ID}),
  );

  expect(await findVisibleText('Rolls')).toBeOnTheScreen();
  expect(await findVisibleText('A001')).toBeOnTheScreen();
});

it('returns to sign-in after a sign-out', async () => {
  const {store} = await launchSignedIn();

  await act(() => store.dispatch(signOut()));

  expect(await findVisibleText('Email me a code')).toBeOnTheScreen();
});

it('keeps a cold invite link until sign-in', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_LINK);

  const {store} = await launchApp();

  await findVisibleText(/address that was invited/);
  expect(selectPendingInviteToken(store.getState())).toBe(INVITE_TOKEN);
});

it('presents one invite screen for a warm link that arrives twice', async () => {
  await launchSignedIn();
  const showModal = jest.spyOn(Navigation, 'showModal');
  const [, emitLink] = Linking.addEventListener.mock.lastCall;

  act(() => emitLink({url: INVITE_LINK}));
  await waitFor(() => expect(showModal).toHaveBeenCalled());
  await act(async () => emitLink({url: INVITE_LINK}));

  expect(showModal.mock.calls).toMatchObject([
    [{stack: {children: [{component: {name: 'AcceptInvite'}}]}}],
  ]);
});

describe('a notice', () => {
  const showNotice = (services, onPress = jest.fn()) =>
    act(async () =>
      services.notices.showNotice({
        message: 'Take deleted',
        tone: 'info',
        action: {label: 'Restore', onPress},
      }),
    );

  it('runs its action and closes', async () => {
    const {services} = await launchSignedIn();
    const onPress = jest.fn();
    await showNotice(services, onPress);

    await act(async () => fireEvent.press(screen.getByText('Restore')));

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Take deleted')).not.toBeOnTheScreen();
  });

  it('is also drawn inside an open sheet on Android', async () => {
    setPlatform('android');
    const {services} = await launchSignedIn();
    selectTab('Log');
    await pressButton('New Scene');

    await showNotice(services);

    expect(await findVisibleText('Take deleted')).toBeOnTheScreen();
  });
});
