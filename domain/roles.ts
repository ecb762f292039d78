import type {Project} from './rows';

export const PERMISSIONS = ['read', 'write'] as const;
export type Permission = (typeof PERMISSIONS)[number];

export type ProjectRole = 'owner' | 'writer' | 'reader';

export interface Participant {
  id: string;
  projectId: string;
  /** `null` until the invite is accepted. */
  userId: string | null;
  email: string;
  permission: Permission;
  status: 'invited' | 'active' | 'removed';
  /** `null` unless `status` is `invited`. */
  inviteExpiresAt: number | null;
}

/** The role of a user who is known to have access to `project`. */
export const getProjectRole = (
  project: Pick<Project, 'ownerId' | 'writerIds'>,
  userId: string,
): ProjectRole => {
  if (project.ownerId === userId) {
    return 'owner';
  }
  return project.writerIds.includes(userId) ? 'writer' : 'reader';
};
