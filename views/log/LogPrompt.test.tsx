import {screen, waitFor} from '@testing-library/react-native';
import {
  buildDay,
  buildLogState,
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
import {
  findButton,
  pressButton,
  pressControl,
} from '../../dev/testing/screenActions';
import {setCurrentDate} from '../../dev/testing/setCurrentDate';
import {selectAllTakes, selectLiveRows} from '../../store/rowSelectors';
import {Log} from './Log';

const TODAY = '2026-01-20';
const days = [buildDay({date: TODAY})];

beforeEach(() => setCurrentDate(TODAY));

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
    rows: buildProjectRows({takes: [buildTake()]}),
    logState: buildSceneLogState(),
  });

  await pressButton('Start Day 2');

  expect(await findButton('Shoot day, Day 2')).toBeOnTheScreen();
});

test('a past day with no takes is moved to today', async () => {
  const {store} = await renderScreen(<Log />, {
    rows: buildProjectRows(),
    logState: buildSceneLogState(),
  });

  await pressButton('Make it today');

  await waitFor(() =>
    expect(selectLiveRows(store.getState(), PROJECT_ID, 'days')).toMatchObject([
      {dayNumber: 1, date: TODAY},
    ]),
  );
});

test('the ring beside Undo circles the take on every camera', async () => {
  const {store} = await renderScreen(<Log />, {
    rows: buildTwoCameraRows({days}),
    logState: buildTwoCameraLogState(),
  });
  await pressButton(/^Next Take/);

  await pressControl('checkbox', 'Circle the take just logged');

  await waitFor(() =>
    expect(selectAllTakes(store.getState(), PROJECT_ID)).toMatchObject([
      {circled: true},
      {circled: true},
    ]),
  );
});

test('a reload offers Undo', async () => {
  await renderScreen(<Log />, {
    rows: buildProjectRows({days}),
    logState: buildSceneLogState(),
  });
  await pressButton('Roll, A001');
  await pressButton('Close A001, start A002');

  await pressButton('Undo');

  expect(await findButton('Roll, A001')).toBeOnTheScreen();
});

describe('a slate resumed from another day', () => {
  const renderResumedSlate = () =>
    renderScreen(<Log />, {
      rows: buildTwoCameraRows({
        days: [...days, buildDay({id: 'earlier', dayNumber: 9})],
        takes: [1, 2].map(takeNumber =>
          buildTake({dayId: 'earlier', takeNumber}),
        ),
      }),
      logState: buildTwoCameraLogState(),
    });

  test('shows take 1 as repeated', async () => {
    await renderResumedSlate();

    expect(await screen.findByText(/^Repeated take/)).toBeOnTheScreen();
  });

  test('counts on for every rolling camera in one tap', async () => {
    await renderResumedSlate();

    await pressButton('Start A + B on take 3');

    expect(
      await findButton('Next Take, A take 3 · B take 3'),
    ).toBeOnTheScreen();
  });
});

test('a device that joins carries on from the last take', async () => {
  await renderScreen(<Log />, {
    rows: buildProjectRows({days, takes: [buildTake({setupSuffix: 'C'})]}),
    logState: buildLogState(),
  });

  await pressButton('Carry on');

  expect(await findButton('Next Take, 24C take 2')).toBeOnTheScreen();
});

test.each([
  [true, 'This slate has no episode.'],
  [false, 'This slate has no scene.'],
])('a bare UK slate with episodic %s says "%s"', async (episodic, expected) => {
  await renderScreen(<Log />, {
    rows: buildProjectRows({
      days,
      projects: [buildProject({slatingStyle: 'UK', episodic})],
    }),
    logState: buildLogState(),
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
