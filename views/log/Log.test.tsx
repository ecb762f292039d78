import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import times from 'lodash/times';
import {
  buildDay,
  buildProject,
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {
  buildSceneLogState,
  buildTwoCameraLogState,
  buildTwoCameraRows,
} from '../../dev/testing/logBuilders';
import {renderScreen} from '../../dev/testing/renderScreen';
import {INITIAL_LOG_STATE} from '../../domain/logState';
import type {Take} from '../../domain/rows';
import {toShootDate} from '../../domain/shootDate';
import {selectAllTakes} from '../../store/rowSelectors';
import * as circleButtonModule from '../take-list/CircleButton';
import {Log} from './Log';

const days = [buildDay({date: toShootDate(Date.now())})];

const renderLog = (takes: Take[] = [], logState = buildSceneLogState()) =>
  renderScreen(<Log />, {rows: buildProjectRows({days, takes}), logState});

const findButton = (name: string | RegExp) =>
  screen.findByRole('button', {name});

const pressButton = async (name: string | RegExp) => {
  const button = await findButton(name);
  await act(async () => fireEvent.press(button));
};

const typeText = async (label: string, text: string) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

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
    await typeText('Scene', ' a7 ');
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

    await typeText('Setup', 'b');
    await pressButton('Save');

    expect(await findButton('Next Take, 24B take 1')).toBeOnTheScreen();
  });

  test('keeps a typed take when the slate changes', async () => {
    await openSlateSheet();

    await typeText('Take', '9');
    await typeText('Setup', 'b');
    await pressButton('Save');

    expect(await findButton('Next Take, 24B take 9')).toBeOnTheScreen();
  });

  test('names the range of an invalid clip', async () => {
    await openSlateSheet();

    await typeText('Clip', '0');
    await pressButton('Save');

    expect(
      await screen.findByText('Enter a clip from 1 to 99999.'),
    ).toBeOnTheScreen();
  });
});

test('the roll sheet refuses a used code', async () => {
  await renderLog();
  await pressButton('Roll, A001');

  await typeText('Next roll', 'a001');
  await pressButton(/^Close A001/);

  expect(await screen.findByText(/has already been used/)).toBeOnTheScreen();
});

test('a late camera takes the other camera’s number in one tap', async () => {
  const rows = buildTwoCameraRows({days, takes: [buildTake({takeNumber: 3})]});
  await renderScreen(<Log />, {rows, logState: buildTwoCameraLogState()});

  await pressButton('Start B on take 4');

  expect(await findButton('Next Take, A take 4 · B take 4')).toBeOnTheScreen();
});

test('a circle on one rolling camera is offered for the other', async () => {
  const {store} = await renderScreen(<Log />, {
    rows: buildTwoCameraRows({days}),
    logState: buildTwoCameraLogState({circled: true}),
  });

  await pressButton('Same for B');
  await pressButton(/^Next Take/);

  await findButton('Undo');
  expect(selectAllTakes(store.getState(), PROJECT_ID)).toMatchObject([
    {circled: true},
    {circled: true},
  ]);
});

test('a past day offers the next one', async () => {
  await renderScreen(<Log />, {
    rows: buildProjectRows(),
    logState: buildSceneLogState(),
  });

  await pressButton('Start Day 2');

  expect(await findButton('Shoot day, Day 2')).toBeOnTheScreen();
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
