import {createProjectRow} from '../domain/projects';
import type {ProjectFields} from '../domain/projects';
import {selectProject} from './rowSelectors';
import {commitChanges} from './rowThunks';
import type {AppThunk} from './types';

/** Edits the project `projectId`, or creates it. No take is rewritten. */
export const saveProject = (
  projectId: string,
  fields: ProjectFields,
): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => {
    const project = selectProject(state, projectId);
    const row = project
      ? {...project, ...fields}
      : createProjectRow(projectId, fields);
    return {rows: [{table: 'projects', row}]};
  });

export const deleteProject = (projectId: string): AppThunk<Promise<void>> =>
  commitChanges(projectId, state => {
    const project = selectProject(state, projectId);
    return {
      rows: project
        ? [{table: 'projects', row: {...project, deletedAt: Date.now()}}]
        : [],
    };
  });
