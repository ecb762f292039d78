import {screen, waitFor} from '@testing-library/react-native';
import {
  buildCamera,
  buildProjectRows,
  buildTake,
  CAMERA_ID,
  PROJECT_ID,
} from '../../dev/testing/builders';
import {enterText, pressButton} from '../../dev/testing/screenActions';
import {buildParticipantRows} from '../../dev/testing/participantRows';
import {renderScreen} from '../../dev/testing/renderScreen';
import {CameraEditor} from './CameraEditor';

const renderEditor = (cameraId: string | null, rows = buildProjectRows()) =>
  renderScreen(<CameraEditor projectId={PROJECT_ID} cameraId={cameraId} />, {
    rows,
  });

const ROWS_WITH_DELETED_B = buildProjectRows({
  cameras: [
    buildCamera(),
    buildCamera({id: 'camera-b', letter: 'B', deletedAt: 1}),
  ],
  takes: [buildTake({cameraId: 'camera-b'})],
});

describe('CameraEditor', () => {
  it('refuses a letter that is in use', async () => {
    await renderEditor(null);
    await enterText('Letter', 'a');

    await pressButton('Save');

    expect(screen.getByText(/already used/)).toBeOnTheScreen();
  });

  it('adds a deleted camera again', async () => {
    const {services} = await renderEditor(null, ROWS_WITH_DELETED_B);

    await pressButton('Save');

    await waitFor(() =>
      expect(services.navigation.commands).toEqual([{type: 'close'}]),
    );
  });

  it('refuses a rename that would merge the takes of a deleted camera', async () => {
    await renderEditor(CAMERA_ID, ROWS_WITH_DELETED_B);
    await enterText('Letter', 'B');

    await pressButton('Save');

    expect(screen.getByText(/already used/)).toBeOnTheScreen();
  });

  it('saves a body without a question before any roll is shot', async () => {
    const {services} = await renderEditor(CAMERA_ID);
    await enterText('Serial', '62051');

    await pressButton('Save');

    await waitFor(() =>
      expect(services.navigation.commands).toEqual([{type: 'close'}]),
    );
  });

  it('says how many takes a deleted camera has', async () => {
    const {services} = await renderEditor(
      CAMERA_ID,
      buildProjectRows({takes: [buildTake(), buildTake()]}),
    );

    await pressButton('Delete camera');

    await waitFor(() =>
      expect(services.notices.shownNotices.at(-1).message).toBe(
        'Camera A deleted. Its 2 takes are kept.',
      ),
    );
  });

  it.each(['Letter', 'Body', 'Serial'])(
    'disables %s for a reader',
    async label => {
      await renderEditor(CAMERA_ID, buildParticipantRows('read'));

      expect(screen.getByLabelText(label)).toHaveProp('readOnly', true);
    },
  );
});
