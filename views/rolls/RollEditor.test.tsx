import {act, screen, waitFor} from '@testing-library/react-native';
import {
  buildCamera,
  buildCrewMember,
  buildProjectRows,
  buildRoll,
  buildTake,
  PROJECT_ID,
  ROLL_ID,
} from '../../dev/testing/builders';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../dev/testing/screenActions';
import {buildParticipantRows} from '../../dev/testing/participantRows';
import {renderScreen} from '../../dev/testing/renderScreen';
import {setRollStatus} from '../../store/rollThunks';
import {selectRowsById} from '../../store/rowSelectors';
import {RollEditor} from './RollEditor';

const TWO_CAMERAS = buildProjectRows({
  cameras: [buildCamera(), buildCamera({id: 'camera-b', letter: 'B'})],
});

const renderEditor = (rollId: string | null, rows = TWO_CAMERAS) =>
  renderScreen(<RollEditor projectId={PROJECT_ID} rollId={rollId} />, {rows});

describe('RollEditor', () => {
  it('proposes the code of the chosen camera', async () => {
    await renderEditor(null);

    await pressControl('radio', 'Camera B');

    expect(screen.getByLabelText('Roll code')).toHaveDisplayValue('B001');
  });

  it('keeps a typed code when the camera changes', async () => {
    await renderEditor(null);
    await enterText('Roll code', 'B_0076');

    await pressControl('radio', 'Camera B');

    expect(screen.getByLabelText('Roll code')).toHaveDisplayValue('B_0076');
  });

  it('keeps a roll with takes on its camera', async () => {
    await renderEditor(ROLL_ID, {...TWO_CAMERAS, takes: [buildTake()]});

    expect(screen.queryByRole('radio', {name: 'Camera B'})).toBeNull();
  });

  it('does not carry a deleted crew member to a new roll', async () => {
    await renderEditor(
      null,
      buildProjectRows({
        crew: [buildCrewMember({id: 'crew-1', name: 'Loader', deletedAt: 1})],
        rolls: [buildRoll({crewMemberIds: ['crew-1']})],
      }),
    );

    expect(screen.queryByText('Loader')).toBeNull();
  });

  it('does not reopen a roll that was closed during the edit', async () => {
    const {store} = await renderEditor(ROLL_ID);
    await enterText('Media', 'CFexpress');
    await act(() =>
      store.dispatch(setRollStatus(PROJECT_ID, ROLL_ID, 'closed')),
    );

    await pressButton('Save');

    await waitFor(() =>
      expect(
        selectRowsById(store.getState(), PROJECT_ID, 'rolls')[ROLL_ID],
      ).toMatchObject({media: 'CFexpress', status: 'closed'}),
    );
  });

  it('has no buttons for a reader', async () => {
    await renderEditor(ROLL_ID, buildParticipantRows('read'));

    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});
