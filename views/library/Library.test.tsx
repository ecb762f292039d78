import {screen, waitFor} from '@testing-library/react-native';
import type {FC} from 'react';
import {
  buildFilter,
  buildLens,
  buildProject,
  buildProjectRows,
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
import type {LibraryTable} from '../../domain/library';
import {selectLiveRows} from '../../store/rowSelectors';
import {LensImport} from './LensImport';
import {LensSetEditor} from './LensSetEditor';
import {Library} from './Library';

const renderWithRows = async (
  Component: FC<{projectId: string}>,
  rows: RowSet = {},
) => {
  const {store, services} = await renderScreen(
    <Component projectId={PROJECT_ID} />,
    {rows: buildProjectRows(rows)},
  );
  const expectRows = (table: LibraryTable, expected: object[]) =>
    waitFor(() =>
      expect(selectLiveRows(store.getState(), PROJECT_ID, table)).toMatchObject(
        expected,
      ),
    );
  return {services, expectRows};
};

describe('Library', () => {
  test('adds a crew member with a suggested role', async () => {
    const {expectRows} = await renderWithRows(Library);
    await pressControl('radio', 'Crew');
    await pressButton('Add crew member');
    await enterText('Name', ' Loader  name');
    await pressControl('checkbox', '2nd AC');
    await pressButton('Save');
    await expectRows('crew', [{name: 'Loader name', role: '2nd AC'}]);
  });

  test('refuses a filter name that exists in another case', async () => {
    await renderWithRows(Library, {filters: [buildFilter({name: 'Pola'})]});
    await pressControl('radio', 'Filters');
    await pressButton('Add filter');
    await enterText('Name', 'POLA');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/library already/);
  });

  test('asks before it discards typed text', async () => {
    await renderWithRows(Library);
    await pressControl('radio', 'LUTs');
    await pressButton('Add LUT');
    await enterText('Name', 'Day v1');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(await screen.findByDisplayValue('Day v1')).toBeVisible();
  });

  test('says how many takes keep a deleted filter', async () => {
    const {services} = await renderWithRows(Library, {
      filters: [buildFilter({id: 'nd'})],
      takes: [buildTake({filterIds: ['nd']}), buildTake()],
    });
    await pressControl('radio', 'Filters');
    await pressButton('ND .6');
    await pressButton('Delete');
    await waitFor(() =>
      expect(services.notices.shownNotices).toMatchObject([
        {message: 'ND .6 deleted. It stays on 1 take.'},
      ]),
    );
  });

  test('gives a reader no button', async () => {
    await renderWithRows(Library, {
      projects: [buildProject({ownerId: 'user-2'})],
      filters: [buildFilter()],
    });
    await pressControl('radio', 'Filters');
    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});

describe('LensSetEditor', () => {
  test('names the row that repeats a lens', async () => {
    await renderWithRows(LensSetEditor, {lenses: [buildLens()]});
    await enterText('Set name', 'set 1');
    await pressControl('checkbox', '50 mm');
    await pressButton('Add 1 lens');
    expect(screen.getByText(/has this lens already/)).toBeVisible();
  });

  test('refuses a serial without a focal length', async () => {
    await renderWithRows(LensSetEditor);
    await enterText('Set name', 'Set 1');
    await pressControl('checkbox', '50 mm');
    await pressButton('Another lens');
    await enterText('Serial 2', '0045');
    await pressButton('Add 1 lens');
    expect(screen.getByText('Enter the focal length.')).toBeVisible();
  });
});

describe('LensImport', () => {
  test('adds only the pasted lenses that the library lacks', async () => {
    const {services, expectRows} = await renderWithRows(LensImport, {
      lenses: [buildLens()],
    });
    services.clipboard.text = 'Set\tFocal length\nSet 1\t50\nSet 1\t75';
    await pressButton('Paste from clipboard');
    await pressButton('Add 1 lens');
    await expectRows('lenses', [{focalMm: 50}, {focalMm: 75}]);
  });

  test('refuses a paste over 1 MB', async () => {
    await renderWithRows(LensImport);
    await enterText('Rental list', 'x'.repeat(1_000_001));
    expect(screen.getByRole('alert')).toHaveTextContent(/over 1 MB/);
  });
});
