import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  buildDay,
  buildLens,
  buildLogState,
  buildProject,
  buildProjectRows,
  buildRecipient,
  buildTake,
  buildTemplate,
  PROJECT_ID,
  TEST_USER,
} from '../../dev/testing/builders';
import {
  createTestStore,
  flushPersistedState,
} from '../../dev/testing/createTestStore';
import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton, pressControl} from '../../dev/testing/screenActions';
import type {RowSet} from '../../dev/testing/rowSet';
import {selectReportFormats} from '../../store/preferences';
import {selectReportPlan} from '../../store/reportSelectors';
import {
  commitChanges,
  loadProjectTakes,
  updateLogState,
} from '../../store/rowThunks';
import {Reports} from './Reports';

const DAY_1_PDF = 'Proj_A_A001_Day01_20260114.pdf';
const DAY_2_PDF = 'Proj_A_A001_Day02_20260115.pdf';
const READER_PROJECT = buildProject({
  ownerId: 'user-2',
  isShared: true,
  memberIds: [TEST_USER.id],
});

const buildOptions = (rows: RowSet = {}) => ({
  logState: buildLogState(),
  services: createFakeServices(),
  rows: buildProjectRows({
    days: [
      buildDay(),
      buildDay({id: 'day-2', dayNumber: 2, date: '2026-01-15'}),
    ],
    lenses: [buildLens({id: 'lens'})],
    takes: [
      buildTake({lensId: 'lens'}),
      buildTake({lensId: 'lens', dayId: 'day-2', takeNumber: 2, clipNumber: 2}),
    ],
    recipients: [buildRecipient()],
    ...rows,
  }),
});

const renderForSubscriber = (rows?: RowSet) => {
  const options = buildOptions(rows);
  options.services.billing.setStatus({status: 'active'});
  return renderScreen(<Reports />, options);
};

const saveFiles = async () => {
  await pressButton('Share/Save');
  await pressButton(/^Save to this device/);
};

describe('the selection', () => {
  test('opens on the current day', async () => {
    await renderScreen(<Reports />, buildOptions());
    expect(screen.getByText(DAY_1_PDF)).toBeTruthy();
    expect(screen.queryByText(DAY_2_PDF)).toBeNull();
  });

  test('follows the log to a new day', async () => {
    const {store} = await renderScreen(<Reports />, buildOptions());
    await pressControl('radio', 'Lens List');
    await act(() =>
      store.dispatch(
        updateLogState(PROJECT_ID, logState => ({
          ...logState,
          currentDayId: 'day-2',
        })),
      ),
    );
    expect(screen.getByText(DAY_2_PDF)).toBeTruthy();
  });

  test('reports only the current day of a roll that continues', async () => {
    const {store} = await renderScreen(<Reports />, buildOptions());
    await act(() => store.dispatch(loadProjectTakes(PROJECT_ID)));
    expect(selectReportPlan(store.getState(), PROJECT_ID)?.files).toMatchObject(
      [{name: DAY_1_PDF, segments: [{clipCount: 1, nextDay: {id: 'day-2'}}]}],
    );
  });

  test('says when it is empty, and makes no file', async () => {
    await renderScreen(
      <Reports />,
      buildOptions({takes: [buildTake({dayId: 'day-2'})]}),
    );
    expect(screen.getByText('No takes match')).toBeTruthy();
    expect(screen.getByRole('button', {name: 'Send to distro'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Share/Save'})).toBeDisabled();
  });

  test('keeps its formats across a restart', async () => {
    const {services, store: previousStore} = await renderScreen(
      <Reports />,
      buildOptions(),
    );
    await pressControl('checkbox', 'CSV');
    await flushPersistedState(previousStore);
    const {store} = await createTestStore({services, user: null});
    expect(selectReportFormats(store.getState())).toEqual(['pdf', 'csv']);
  });

  test('is not recomputed while the tab is hidden', async () => {
    const {store, emitScreenEvent} = await renderScreen(
      <Reports />,
      buildOptions(),
    );
    await emitScreenEvent('disappear');
    await act(() =>
      store.dispatch(
        commitChanges(PROJECT_ID, () => ({
          rows: [{table: 'takes', row: buildTake()}],
        })),
      ),
    );
    expect(screen.getByText('1 file · 1 take')).toBeTruthy();
    await emitScreenEvent('appear');
    expect(screen.getByText('1 file · 2 takes')).toBeTruthy();
  });
});

describe('saving', () => {
  test('is free, and open to a reader', async () => {
    const {services} = await renderScreen(
      <Reports />,
      buildOptions({projects: [READER_PROJECT]}),
    );
    await saveFiles();
    await waitFor(() =>
      expect(services.files.savedFiles).toMatchObject([
        {name: DAY_1_PDF, mimeType: 'application/pdf'},
      ]),
    );
  });

  test('goes on when the logo cannot be read', async () => {
    const {services} = await renderScreen(
      <Reports />,
      buildOptions({projects: [buildProject({logoKey: 'logo'})]}),
    );
    services.mediaStore.faults.failCalls('get');
    await saveFiles();
    await waitFor(() => expect(services.files.savedFiles).toHaveLength(1));
  });

  test('explains a failed write', async () => {
    const {services} = await renderScreen(<Reports />, buildOptions());
    services.files.faults.failCalls('writeCacheFile');
    await saveFiles();
    await waitFor(() =>
      expect(services.notices.shownNotices).toMatchObject([
        {
          tone: 'error',
          message: expect.stringContaining('couldn’t be saved'),
        },
      ]),
    );
  });

  test('can be cancelled, with no file and no notice', async () => {
    const {services} = await renderScreen(<Reports />, buildOptions());
    const resumeCalls = services.files.faults.suspendCalls('readFont');
    await saveFiles();
    await pressButton('Cancel');
    resumeCalls();
    await screen.findByRole('button', {name: 'Share/Save'});
    expect(services.files.cache.size).toBe(0);
    expect(services.notices.shownNotices).toEqual([]);
  });
});

describe('sending', () => {
  test('fills the template with the first and last of several days', async () => {
    const {services} = await renderForSubscriber({
      projects: [buildProject({name: '$& {day}'})],
      templates: [
        buildTemplate({subject: '{project}, {day}', message: '{date}'}),
      ],
    });
    await pressButton(/^Day,/);
    await pressControl('radio', 'All days');
    await pressButton('Send to distro');
    await waitFor(() =>
      expect(services.share.mailDrafts).toMatchObject([
        {
          subject: '$& {day}, 1–2',
          message: '14 Jan 2026 – 15 Jan 2026',
          attachments: [{}, {}],
        },
      ]),
    );
  });

  test('leads the owner to an empty distribution list', async () => {
    const {services} = await renderForSubscriber({recipients: []});
    await pressButton('Send to distro');
    await pressButton('Add recipients');
    expect(services.navigation.commands).toMatchObject([
      {route: 'Distribution'},
    ]);
  });

  test('offers a participant the share sheet when the list is empty', async () => {
    const {services} = await renderForSubscriber({
      recipients: [],
      projects: [READER_PROJECT],
    });
    await pressButton('Send to distro');
    await pressButton('Send with another app');
    await waitFor(() => expect(services.share.sharedFiles).toHaveLength(1));
  });

  test('offers the share sheet when there is no mail account', async () => {
    const {services} = await renderForSubscriber();
    services.share.hasMailAccount = false;
    await pressButton('Send to distro');
    await pressButton('Send with another app');
    await waitFor(() =>
      expect(services.share.sharedFiles).toMatchObject([[{name: DAY_1_PDF}]]),
    );
  });

  test('through another app needs a subscription', async () => {
    const {services} = await renderScreen(<Reports />, buildOptions());
    await pressButton('Share/Save');
    await pressButton(/^Send with another app/);
    expect(services.navigation.commands).toMatchObject([{route: 'Paywall'}]);
    expect(services.share.sharedFiles).toEqual([]);
  });

  test('is not blocked by a check', async () => {
    const {services} = await renderForSubscriber({takes: [buildTake()]});
    await screen.findByText('1 take has no lens');
    await pressButton('Send to distro');
    await waitFor(() => expect(services.share.mailDrafts).toHaveLength(1));
  });
});
