import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildDay,
  buildProject,
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {buildSceneLogState} from '../../dev/testing/logBuilders';
import {renderScreen} from '../../dev/testing/renderScreen';
import {
  enterText,
  findButton,
  pressButton,
} from '../../dev/testing/screenActions';
import {setCurrentDate} from '../../dev/testing/setCurrentDate';
import {INITIAL_LOG_STATE} from '../../domain/logState';
import type {Take} from '../../domain/rows';
import {projectCommitted} from '../../store/rows';
import {selectAllTakes, selectProjectRows} from '../../store/rowSelectors';
import {downloadProgressed} from '../../store/sync';
import * as circleButtonModule from '../take-list/CircleButton';
import {Log} from './Log';

const TODAY = '2026-01-20';
const days = [buildDay({date: TODAY})];

beforeEach(() => setCurrentDate(TODAY));

const renderLog = (takes: Take[] = [], logState = buildSceneLogState()) =>
  renderScreen(<Log />, {rows: buildProjectRows({days, takes}), logState});

describe('Next Take', () => {
  test('gives haptic feedback', async () => {
    const {services} = await renderLog();

    await pressButton(/^Next Take/);

    await waitFor(() =>
      expect(services.haptics.playedFeedback).toEqual(['success']),
    );
  });

  test('offers Undo', async () => {
    await renderLog();
    await pressButton(/^Next Take/);

    await pressButton('Undo');

    expect(await findButton('Next Take, 24 take 1')).toBeOnTheScreen();
  });

  test('asks for the scene when there is none', async () => {
    await renderLog([], INITIAL_LOG_STATE);

    await pressButton(/^Next Take/);

    expect(await screen.findByLabelText('Scene')).toBeOnTheScreen();
  });

  test('reports a storage failure', async () => {
    const {services} = await renderLog();
    services.storage.faults.failCalls('setMany');

    await pressButton(/^Next Take/);

    await waitFor(() =>
      expect(services.notices.shownNotices.at(-1)?.message).toMatch(
        /^The take was not saved/,
      ),
    );
  });

  test('renders the new row and the one that loses its note shortcut, not the list', async () => {
    const renderRing = jest.spyOn(circleButtonModule, 'CircleButton');
    await renderLog(times(5, index => buildTake({takeNumber: index + 1})));
    renderRing.mockClear();

    await pressButton(/^Next Take/);
    await findButton('Undo');

    expect(renderRing.mock.calls.map(([{take}]) => take.takeNumber)).toEqual([
      6, 5,
    ]);
  });
});

test('New Setup offers to log a draft with a note first', async () => {
  const {store} = await renderLog([], buildSceneLogState({notes: 'Flare'}));
  await pressButton('New Setup');

  await pressButton('Log it first');

  await findButton('Slate 24A');
  expect(selectAllTakes(store.getState(), PROJECT_ID)).toMatchObject([
    {setupSuffix: null, notes: 'Flare'},
  ]);
});

describe('returning to a scene', () => {
  const returnToScene = async () => {
    await renderLog([buildTake({scene: 'A7', setupSuffix: 'H'})]);
    await pressButton('New Scene');
    await enterText('Scene', ' a7 ');
  };

  test('offers its next unused letter', async () => {
    await returnToScene();

    await pressButton('Start A7J');

    expect(await findButton('Next Take, A7J take 1')).toBeOnTheScreen();
  });

  test('can continue its last setup', async () => {
    await returnToScene();

    fireEvent.press(screen.getByRole('radio', {name: 'A7H, More takes'}));
    await pressButton('Start A7H');

    expect(await findButton('Next Take, A7H take 2')).toBeOnTheScreen();
  });
});

describe('the slate sheet', () => {
  const openSlateSheet = async () => {
    await renderLog([buildTake({takeNumber: 3})]);
    await pressButton('Slate 24');
  };

  test('counts the take of the typed slate', async () => {
    await openSlateSheet();

    await enterText('Setup', 'b');
    await pressButton('Save');

    expect(await findButton('Next Take, 24B take 1')).toBeOnTheScreen();
  });

  test('keeps a typed take when the slate changes', async () => {
    await openSlateSheet();

    await enterText('Take', '9');
    await enterText('Setup', 'b');
    await pressButton('Save');

    expect(await findButton('Next Take, 24B take 9')).toBeOnTheScreen();
  });

  test('names the range of an invalid clip', async () => {
    await openSlateSheet();

    await enterText('Clip', '0');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a clip from 1 to 99999.'),
    ).toBeOnTheScreen();
  });
});

test('the roll sheet refuses a used code', async () => {
  await renderLog();
  await pressButton('Roll, A001');

  await enterText('Next roll', 'a001');
  await pressButton(/^Close A001/);

  expect(await screen.findByText(/has already been used/)).toBeOnTheScreen();
});

test('a setting is compared with the last take, not with a false clip', async () => {
  await renderLog(
    [
      buildTake({iso: 800}),
      buildTake({takeNumber: null, clipNumber: 2, flags: ['falseClip']}),
    ],
    buildSceneLogState({iso: 800}),
  );

  expect(await findButton(/^ISO/)).toHaveAccessibleName('ISO, 800');
});

describe('during the first pull', () => {
  const renderFirstPull = async (rows = buildProjectRows()) => {
    const {store} = await renderScreen(<Log />, {
      rows,
      logState: buildSceneLogState(),
    });
    const {manifest} = selectProjectRows(store.getState(), PROJECT_ID);
    await act(async () => {
      store.dispatch(
        projectCommitted({
          projectId: PROJECT_ID,
          manifest: {...manifest, isDownloading: true},
          changes: [],
          logState: null,
          hasQueuedRows: false,
        }),
      );
      store.dispatch(
        downloadProgressed({
          projectId: PROJECT_ID,
          progress: {pulledCount: 200, totalCount: 450},
        }),
      );
    });
  };

  test('shows the progress', async () => {
    await renderFirstPull();

    expect(screen.getByText('Downloading takes: 200 of 450')).toBeOnTheScreen();
  });

  test('offers no set-up', async () => {
    await renderFirstPull({projects: [buildProject()]});

    expect(screen.queryAllByText(/^Create camera/).length).toBe(0);
  });

  test('offers no new day', async () => {
    await renderFirstPull();

    expect(screen.queryAllByText('Not now').length).toBe(0);
  });
});

describe('a reader', () => {
  const renderAsReader = () =>
    renderScreen(<Log />, {
      rows: buildProjectRows({
        projects: [buildProject({ownerId: 'user-2', memberIds: ['user-1']})],
        takes: [buildTake({setupSuffix: 'C'})],
      }),
    });

  test('cannot log', async () => {
    await renderAsReader();

    expect(await findButton('Next Take')).toBeDisabled();
  });

  test('sees the number of the last take, not of the next', async () => {
    await renderAsReader();

    expect(await findButton('Take 1, clip C001')).toBeOnTheScreen();
  });

  test('sees the slate of the last take', async () => {
    await renderAsReader();

    expect(await findButton('Slate 24C')).toBeOnTheScreen();
  });
});

test('the display stays on only while Log is visible', async () => {
  const {services, emitScreenEvent} = await renderLog();
  expect(services.keepAwake.isEnabled).toBe(true);

  await emitScreenEvent('disappear');

  expect(services.keepAwake.isEnabled).toBe(false);
});
