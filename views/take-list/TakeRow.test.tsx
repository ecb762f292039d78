import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildCamera,
  buildProject,
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import type {RowSet} from '../../dev/testing/rowSet';
import {pressControl} from '../../dev/testing/screenActions';
import {selectAllTakes} from '../../store/rowSelectors';
import {TakeRow} from './TakeRow';

const take = buildTake({id: 'a'});

const renderRow = async (rows: RowSet = {}) => {
  const {store, services} = await renderScreen(
    <TakeRow projectId={PROJECT_ID} take={take} />,
    {rows: buildProjectRows({takes: [take], ...rows})},
  );
  const getCircles = () =>
    selectAllTakes(store.getState(), PROJECT_ID).map(({circled}) => circled);
  return {services, getCircles};
};

test('circles with one tap', async () => {
  const {getCircles} = await renderRow();
  await pressControl('checkbox', 'Circle 24 take 1');
  await waitFor(() => expect(getCircles()).toEqual([true]));
});

test('offers to circle the same take on the other camera', async () => {
  const {services, getCircles} = await renderRow({
    cameras: [buildCamera(), buildCamera({id: 'camera-b', letter: 'B'})],
    takes: [take, {...take, id: 'b', cameraId: 'camera-b'}],
  });
  await pressControl('checkbox', 'Circle 24 take 1');
  await waitFor(() => expect(services.notices.shownNotices).toHaveLength(1));
  services.notices.shownNotices[0]?.action?.onPress();
  await waitFor(() => expect(getCircles()).toEqual([true, true]));
});

test('does not let a reader circle', async () => {
  await renderRow({projects: [buildProject({ownerId: 'user-2'})]});
  expect(screen.getByRole('checkbox')).toBeDisabled();
});

test.each(['press', 'longPress'])('opens Take Editor on %s', async event => {
  const {services} = await renderRow();
  fireEvent(screen.getByRole('button'), event);
  expect(services.navigation.commands).toMatchObject([
    {route: 'TakeEditor', params: {takeId: 'a'}},
  ]);
});
