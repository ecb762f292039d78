import {act, screen, waitFor} from '@testing-library/react-native';
import {
  buildCamera,
  buildDay,
  buildProject,
  buildProjectRows,
  buildRoll,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {renderScreen} from '../../dev/testing/renderScreen';
import type {RowSet} from '../../dev/testing/rowSet';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../dev/testing/screenActions';
import type {Take} from '../../domain/rows';
import {selectTake} from '../../store/rowSelectors';
import {editTake} from '../../store/takeThunks';
import {TakeEditor} from './TakeEditor';

const renderEditor = async (rows: RowSet = {}) => {
  const {store, services} = await renderScreen(
    <TakeEditor projectId={PROJECT_ID} takeId="a" />,
    {rows: buildProjectRows({takes: [buildTake({id: 'a'})], ...rows})},
  );
  const saveAndExpect = async (expected: Partial<Take>) => {
    await pressButton('Save');
    await waitFor(() =>
      expect(selectTake(store.getState(), PROJECT_ID, 'a')).toMatchObject(
        expected,
      ),
    );
  };
  return {store, services, saveAndExpect};
};

test('saves a corrected slate', async () => {
  const {saveAndExpect} = await renderEditor();
  await enterText('Scene', ' v24');
  await enterText('Take', '7');
  await saveAndExpect({scene: 'V24', takeNumber: 7});
});

test('keeps a change that arrived while the form was open', async () => {
  const {store, saveAndExpect} = await renderEditor();
  await enterText('Take', '7');
  await act(() =>
    store.dispatch(editTake(PROJECT_ID, 'a', {scene: '25', iso: 400})),
  );
  await saveAndExpect({takeNumber: 7, scene: '25', iso: 400});
});

test('drops the take number of a false clip', async () => {
  const {saveAndExpect} = await renderEditor();
  await pressControl('checkbox', /^False clip/);
  await saveAndExpect({takeNumber: null, flags: ['falseClip']});
});

test('requires a take number once a clip is no longer false', async () => {
  await renderEditor({
    takes: [buildTake({id: 'a', takeNumber: null, flags: ['falseClip']})],
  });
  await pressControl('checkbox', /^False clip/);
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a take/);
});

test('moves a take to another day', async () => {
  const {saveAndExpect} = await renderEditor({
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2})],
  });
  await pressButton(/^Day,/);
  await pressControl('radio', /^Day 2/);
  await saveAndExpect({dayId: 'day-2'});
});

test('moves a take to the camera and next clip of another roll', async () => {
  const placement = {rollId: 'roll-b', cameraId: 'camera-b'};
  const {saveAndExpect} = await renderEditor({
    cameras: [buildCamera(), buildCamera({id: 'camera-b', letter: 'B'})],
    rolls: [
      buildRoll(),
      buildRoll({id: 'roll-b', cameraId: 'camera-b', code: 'B001'}),
    ],
    takes: [buildTake({id: 'a'}), buildTake({...placement, clipNumber: 4})],
  });
  await pressButton(/^Roll,/);
  await pressControl('radio', 'B001');
  await saveAndExpect({...placement, clipNumber: 5});
});

test('offers no closed roll', async () => {
  await renderEditor({
    rolls: [buildRoll(), buildRoll({id: 'r2', code: 'A002', status: 'closed'})],
  });
  await pressButton(/^Roll,/);
  expect(await screen.findByRole('radio')).toHaveAccessibleName('A001');
});

test('keeps the typed text when storage fails', async () => {
  const {services} = await renderEditor();
  services.storage.faults.failCalls('setMany');
  await enterText('Scene', '25');
  await pressButton('Save');
  await waitFor(() =>
    expect(services.notices.shownNotices).toMatchObject([{tone: 'error'}]),
  );
  expect(screen.getByLabelText('Scene')).toHaveDisplayValue('25');
});

test('says where a slate and take is repeated on another day', async () => {
  await renderEditor({
    days: [buildDay(), buildDay({id: 'day-2', dayNumber: 2})],
    takes: [buildTake({id: 'a'}), buildTake({dayId: 'day-2', clipNumber: 7})],
  });
  expect(
    await screen.findByText(/has another 24 take 1: Day 2, A001, C007/),
  ).toBeVisible();
});

test('gives a reader no enabled control', async () => {
  await renderEditor({projects: [buildProject({ownerId: 'user-2'})]});
  expect(screen.queryAllByRole('button', {disabled: false}).length).toBe(0);
  expect(screen.getByLabelText('Scene')).toHaveProp('readOnly', true);
});

test('says when the take no longer exists', async () => {
  await renderEditor({takes: []});
  expect(screen.getByText('This take is gone')).toBeVisible();
});
