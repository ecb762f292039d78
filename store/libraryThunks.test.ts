import {
  buildCrewMember,
  buildFilter,
  buildLens,
  buildLut,
  buildProject,
  buildProjectRows,
  PROJECT_ID,
} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {selectLibraryCounts} from './librarySelectors';
import {
  addLibraryRows,
  copyLibrary,
  createLibraryRow,
  editLibraryRows,
} from './libraryThunks';
import {selectLiveRows} from './rowSelectors';

const addFilter = (name: string) =>
  addLibraryRows(PROJECT_ID, [
    {table: 'filters', row: createLibraryRow(PROJECT_ID, {name})},
  ]);

describe('addLibraryRows', () => {
  test('returns the id of an equal row instead of adding it', async () => {
    const filters = [buildFilter({id: 'pola', name: 'Pola'})];
    const {store} = await createTestStore({rows: buildProjectRows({filters})});
    expect(await store.dispatch(addFilter('POLA'))).toEqual({
      ids: ['pola'],
      addedRows: [],
    });
  });

  test('adds one row for two quick taps', async () => {
    const {store} = await createTestStore({rows: buildProjectRows()});
    await Promise.all([
      store.dispatch(addFilter('Pola')),
      store.dispatch(addFilter('Pola')),
    ]);
    expect(selectLibraryCounts(store.getState(), PROJECT_ID).filters).toBe(1);
  });
});

test('editLibraryRows keeps a concurrent change to another field', async () => {
  const lenses = [buildLens({id: 'a'})];
  const {store} = await createTestStore({rows: buildProjectRows({lenses})});
  await Promise.all(
    [{serial: '0045'}, {make: 'Cooke'}].map(patch =>
      store.dispatch(
        editLibraryRows(PROJECT_ID, [{table: 'lenses', id: 'a', patch}]),
      ),
    ),
  );
  expect(selectLiveRows(store.getState(), PROJECT_ID, 'lenses')).toMatchObject([
    {serial: '0045', make: 'Cooke'},
  ]);
});

describe('copyLibrary', () => {
  const projectId = 'source';
  const rows = buildProjectRows({
    projects: [buildProject(), buildProject({id: projectId})],
    lenses: [buildLens({projectId}), buildLens({projectId, focalMm: 25})],
    filters: [buildFilter({projectId, deletedAt: 1})],
    luts: [buildLut({projectId}), buildLut()],
    crew: [buildCrewMember({projectId})],
  });

  test('copies the live rows that the project lacks', async () => {
    const {store} = await createTestStore({rows});
    await store.dispatch(copyLibrary(PROJECT_ID, projectId));
    expect(selectLibraryCounts(store.getState(), PROJECT_ID)).toEqual({
      lenses: 2,
      filters: 0,
      luts: 1,
      crew: 1,
    });
  });

  test('adds nothing the second time', async () => {
    const {store} = await createTestStore({rows});
    await store.dispatch(copyLibrary(PROJECT_ID, projectId));
    const addition = await store.dispatch(copyLibrary(PROJECT_ID, projectId));
    expect(addition.addedRows).toEqual([]);
  });
});
