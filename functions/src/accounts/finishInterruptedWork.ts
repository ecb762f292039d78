import {millisecondsInDay} from 'date-fns/constants';
import {getProjects, getUsers} from '../shared/collections';
import {processDocuments} from '../shared/processDocuments';
import {eraseAccount, eraseHiddenProject} from './eraseAccount';

/** Completes interrupted account deletions and erases abandoned restores. */
export const finishInterruptedWork = async (now: number): Promise<void> => {
  await processDocuments(getUsers().where('isDeleting', '==', true), user =>
    eraseAccount(user.id),
  );
  await processDocuments(
    getProjects().where('hiddenAt', '<', now - millisecondsInDay),
    project => eraseHiddenProject(project.id),
  );
};
