import {screen, waitFor} from '@testing-library/react-native';
import {encode} from 'fast-png';
import {PROJECT_ID} from '../../dev/testing/builders';
import {enterText, pressButton} from '../../dev/testing/screenActions';
import {buildParticipantRows} from '../../dev/testing/participantRows';
import {renderScreen} from '../../dev/testing/renderScreen';
import {selectProjects} from '../../store/rowSelectors';
import {ProjectEditor} from './ProjectEditor';

const PNG = encode({width: 1, height: 1, data: Uint8Array.of(0, 0, 0, 255)});

const renderNamedProject = async () => {
  const rendered = await renderScreen(<ProjectEditor projectId={null} />);
  await enterText('Project name', 'Night Ferry');
  return rendered;
};

describe('ProjectEditor', () => {
  it('asks for a name', async () => {
    await renderScreen(<ProjectEditor projectId={null} />);

    await pressButton('Create project');

    expect(screen.getByText('Enter the project’s name.')).toBeOnTheScreen();
  });

  it('creates one project when the button is pressed twice', async () => {
    const {store} = await renderNamedProject();

    await pressButton('Create project');
    await pressButton('Create project');

    await waitFor(() =>
      expect(selectProjects(store.getState())).toHaveLength(1),
    );
  });

  it('stays open when storage fails', async () => {
    const {services} = await renderNamedProject();
    services.storage.faults.failCalls('setMany');

    await pressButton('Create project');

    await waitFor(() => expect(services.notices.shownNotices).toHaveLength(1));
    expect(services.navigation.commands).toEqual([]);
  });

  it.each([
    ['permissionDenied', /no access to your photos/],
    ['unreadable', /could not be read/],
  ])('explains the picker result %s', async (status, expected) => {
    const {services} = await renderNamedProject();
    services.imagePicker.result = {status};

    await pressButton('Choose logo');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  describe('when the logo cannot be stored', () => {
    const createWithFailingLogo = async () => {
      const rendered = await renderNamedProject();
      rendered.services.imagePicker.result = {status: 'picked', bytes: PNG};
      rendered.services.mediaStore.faults.failCalls('put');
      await pressButton('Choose logo');
      await pressButton('Create project');
      return rendered;
    };

    it('keeps the project without a logo', async () => {
      const {store} = await createWithFailingLogo();

      await waitFor(() =>
        expect(selectProjects(store.getState())).toMatchObject([
          {name: 'Night Ferry', logoKey: null},
        ]),
      );
    });

    it('says so', async () => {
      const {services} = await createWithFailingLogo();

      await waitFor(() =>
        expect(services.notices.shownNotices.at(-1).message).toMatch(
          /logo was not/,
        ),
      );
    });
  });

  it('has no buttons for a writer', async () => {
    await renderScreen(<ProjectEditor projectId={PROJECT_ID} />, {
      rows: buildParticipantRows('write'),
    });

    expect(screen.queryAllByRole('button').length).toBe(0);
  });
});
