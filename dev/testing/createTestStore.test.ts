import {selectAllTakes, selectProjectRole} from '../../store/rowSelectors';
import {
  buildProject,
  buildProjectRows,
  buildTake,
  PROJECT_ID,
} from './builders';
import {createTestStore} from './createTestStore';

test('loads the takes of the open project', async () => {
  const take = buildTake();
  const {store} = await createTestStore({
    rows: buildProjectRows({takes: [take]}),
  });

  expect(selectAllTakes(store.getState(), PROJECT_ID)).toEqual([take]);
});

test("makes the user a reader of another owner's project", async () => {
  const {store} = await createTestStore({
    rows: {
      projects: [buildProject({ownerId: 'user-2', memberIds: ['user-1']})],
    },
  });

  expect(selectProjectRole(store.getState(), PROJECT_ID)).toBe('reader');
});
