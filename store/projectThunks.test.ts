import {buildProjectRows, buildTake, PROJECT_ID} from '../dev/testing/builders';
import {createTestStore} from '../dev/testing/createTestStore';
import {buildParticipantRows} from '../dev/testing/participantRows';
import type {ProjectFields} from '../domain/projects';
import {formatSlateLabel} from '../domain/slate';
import {deleteProject, saveProject} from './projectThunks';
import {
  selectAllTakes,
  selectProjectRole,
  selectProjects,
} from './rowSelectors';
import {WriteForbiddenError} from './rowThunks';

const UK_FIELDS: ProjectFields = {
  name: 'Proj',
  company: null,
  slatingStyle: 'UK',
  episodic: true,
  distanceUnit: 'metric',
  paperSize: 'A4',
};

describe('saveProject', () => {
  it('makes the user the owner of a new project', async () => {
    const {store} = await createTestStore();

    await store.dispatch(saveProject('project-new', UK_FIELDS));

    expect(selectProjectRole(store.getState(), 'project-new')).toBe('owner');
  });

  it('keeps the slates of logged takes when the slating style changes', async () => {
    const {store} = await createTestStore({
      rows: buildProjectRows({takes: [buildTake({setupSuffix: 'A'})]}),
    });

    await store.dispatch(saveProject(PROJECT_ID, UK_FIELDS));

    expect(
      selectAllTakes(store.getState(), PROJECT_ID).map(formatSlateLabel),
    ).toEqual(['24A']);
  });

  it('rejects an edit by a writer', async () => {
    const {store} = await createTestStore({
      rows: buildParticipantRows('write'),
    });

    await expect(
      store.dispatch(saveProject(PROJECT_ID, UK_FIELDS)),
    ).rejects.toThrow(WriteForbiddenError);
  });
});

describe('deleteProject', () => {
  it('removes the project from the list', async () => {
    const {store} = await createTestStore({rows: buildProjectRows()});

    await store.dispatch(deleteProject(PROJECT_ID));

    expect(selectProjects(store.getState())).toEqual([]);
  });
});
