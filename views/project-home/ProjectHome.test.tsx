import {screen} from '@testing-library/react-native';
import {
  buildDay,
  buildLogState,
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {pressButton} from '../../dev/testing/screenActions';
import {buildParticipantRows} from '../../dev/testing/participantRows';
import {renderScreen} from '../../dev/testing/renderScreen';
import {ProjectHome} from './ProjectHome';

const renderHome = (rows = buildProjectRows(), logState = buildLogState()) =>
  renderScreen(<ProjectHome projectId={PROJECT_ID} />, {rows, logState});

describe('ProjectHome', () => {
  it.each(['Day 1', 'Camera A', 'Roll A001', 'Slate 24A'])(
    'shows %s',
    async label => {
      await renderHome(
        buildProjectRows(),
        buildLogState({scene: '24', setupSuffix: 'A'}),
      );

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it('counts the takes of duplicate day rows as one day', async () => {
    await renderHome(
      buildProjectRows({
        days: [buildDay(), buildDay({id: 'day-duplicate'})],
        takes: [
          buildTake(),
          buildTake({dayId: 'day-duplicate', circled: true}),
        ],
      }),
    );

    expect(screen.getByText('Day 1: 2 · 1 circled')).toBeOnTheScreen();
  });

  it('names the takes before deleting the project', async () => {
    await renderHome(buildProjectRows({takes: [buildTake(), buildTake()]}));

    await pressButton('Delete project');

    expect(
      await screen.findByText(/and its 2 takes will be removed/),
    ).toBeOnTheScreen();
  });

  it.each([/^Sharing/, 'Delete project'])(
    'hides %s from a participant',
    async name => {
      await renderHome(buildParticipantRows('write'));

      expect(screen.queryByRole('button', {name})).toBeNull();
    },
  );

  it('lets a participant leave', async () => {
    await renderHome(buildParticipantRows('read'));

    expect(
      screen.getByRole('button', {name: 'Leave project'}),
    ).toBeOnTheScreen();
  });

  it('explains a project that is not on the device', async () => {
    await renderScreen(<ProjectHome projectId="project-purged" />);

    expect(screen.getByText('This project is gone')).toBeOnTheScreen();
  });
});
