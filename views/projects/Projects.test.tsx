import {act, screen, waitFor} from '@testing-library/react-native';
import {
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {pressButton} from '../../dev/testing/screenActions';
import {buildParticipantRows} from '../../dev/testing/participantRows';
import {renderScreen} from '../../dev/testing/renderScreen';
import {selectOpenProjectId} from '../../store/session';
import {connectionChanged} from '../../store/sync';
import {Projects} from './Projects';

describe('Projects', () => {
  it('shows progress, not the empty state, before the first sync ends', async () => {
    const {store} = await renderScreen(<Projects />);

    await act(() => store.dispatch(connectionChanged('connecting')));

    expect(screen.queryByText('Create your first project')).toBeNull();
  });

  it('says that projects may be missing when the first sync fails', async () => {
    await renderScreen(<Projects />);

    expect(
      await screen.findByText(/appear after the next sync/),
    ).toBeOnTheScreen();
  });

  it('shows the day and take count on a card', async () => {
    await renderScreen(<Projects />, {
      rows: buildProjectRows({takes: [buildTake(), buildTake()]}),
    });

    expect(screen.getByText('Day 1 · 2 takes')).toBeOnTheScreen();
  });

  it.each([
    ['read', 'Read only'],
    ['write', 'Shared'],
  ])('marks a project with %s permission as %s', async (permission, badge) => {
    await renderScreen(<Projects />, {rows: buildParticipantRows(permission)});

    expect(screen.getByText(badge)).toBeOnTheScreen();
  });

  it('opens the project of a pressed card', async () => {
    const {store} = await renderScreen(<Projects />, {
      rows: buildProjectRows(),
      openProjectId: null,
    });

    await pressButton(/Proj/);

    await waitFor(() =>
      expect(selectOpenProjectId(store.getState())).toBe(PROJECT_ID),
    );
  });

  it('offers the invite link beside existing projects', async () => {
    const {services} = await renderScreen(<Projects />, {
      rows: buildProjectRows(),
    });

    await pressButton('I have an invite link');

    await waitFor(() =>
      expect(services.navigation.commands).toEqual([
        {type: 'showModal', route: 'AcceptInvite', params: {}},
      ]),
    );
  });
});
