import type {Transaction} from 'firebase-admin/firestore';
import {ServerError} from '../../../domain/serverApi';
import {getProjects} from './collections';

export interface ProjectSummary {
  id: string;
  name: string;
  ownerId: string;
  isDeleted: boolean;
  memberIds: string[];
  writerIds: string[];
}

/** Returns `null` for a project that is missing or hidden. */
export const readProject = async (
  transaction: Transaction,
  projectId: string,
): Promise<ProjectSummary | null> => {
  const project = (await transaction.get(getProjects().doc(projectId))).data();
  if (project?.ownerId === undefined || project.name === undefined) {
    return null;
  }
  return {
    id: projectId,
    name: project.name,
    ownerId: project.ownerId,
    isDeleted: project.deletedAt !== null,
    memberIds: project.memberIds ?? [],
    writerIds: project.writerIds ?? [],
  };
};

/** An outsider gets `projectNotFound`, whether or not the project exists. */
export const readOwnedProject = async (
  transaction: Transaction,
  projectId: string,
  userId: string,
): Promise<ProjectSummary> => {
  const project = await readProject(transaction, projectId);
  if (project?.memberIds.includes(userId)) {
    throw new ServerError(
      'notOwner',
      `User ${userId} does not own project ${projectId}`,
    );
  }
  if (project?.ownerId !== userId) {
    throw new ServerError(
      'projectNotFound',
      `User ${userId} has no project ${projectId}`,
    );
  }
  return project;
};
