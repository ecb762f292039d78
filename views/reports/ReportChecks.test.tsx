import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {
  buildProject,
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {createTestStore} from '../../dev/testing/createTestStore';
import {renderScreen} from '../../dev/testing/renderScreen';
import {pressButton} from '../../dev/testing/screenActions';
import type {RowSet} from '../../dev/testing/rowSet';
import {ReportChecks} from './ReportChecks';

const buildOptions = (rows: RowSet = {}) => ({
  services: createFakeServices(),
  rows: buildProjectRows({takes: [buildTake()], ...rows}),
});

test('an issue leads to the take', async () => {
  const {services} = await renderScreen(
    <ReportChecks projectId={PROJECT_ID} />,
    buildOptions({takes: [buildTake({id: 'take-1'})]}),
  );
  await pressButton(/^24 take 1/);
  expect(services.navigation.commands).toMatchObject([
    {route: 'TakeEditor', params: {takeId: 'take-1'}},
  ]);
});

test('the screen says when a shared project has not synced', async () => {
  await renderScreen(
    <ReportChecks projectId={PROJECT_ID} />,
    buildOptions({projects: [buildProject({isShared: true})]}),
  );
  expect(
    await screen.findByText(/takes from other devices may be missing/),
  ).toBeTruthy();
});

test('the screen says when a stored take could not be read', async () => {
  const {services} = await createTestStore(
    buildOptions({takes: [buildTake({id: 'damaged'}), buildTake()]}),
  );
  const storageKey = (await services.storage.getAllKeys()).find(key =>
    key.endsWith('damaged'),
  );
  await services.storage.setMany({[String(storageKey)]: 'not ciphertext'});
  await renderScreen(<ReportChecks projectId={PROJECT_ID} />, {
    services,
    user: null,
    openProjectId: PROJECT_ID,
  });
  expect(
    await screen.findByText(/1 saved entry couldn’t be read/),
  ).toBeTruthy();
});
