import {onSchedule} from 'firebase-functions/v2/scheduler';
import {finishInterruptedWork} from './accounts/finishInterruptedWork';
import {backUpChangedProjects} from './backups/backUpChangedProjects';
import {backupKey} from './shared/settings';

/** The maximum for a scheduled function, and too short for runs to overlap. */
const TIMEOUT_SECONDS = 1800;

/** Hourly, which spreads the daily backups of all projects over the day. */
export const runBackups = onSchedule(
  {
    schedule: 'every 60 minutes',
    timeoutSeconds: TIMEOUT_SECONDS,
    memory: '4GiB',
    secrets: [backupKey],
  },
  () => backUpChangedProjects(Date.now()),
);

export const runCleanup = onSchedule(
  {
    schedule: 'every 60 minutes',
    timeoutSeconds: TIMEOUT_SECONDS,
    memory: '512MiB',
  },
  () => finishInterruptedWork(Date.now()),
);
