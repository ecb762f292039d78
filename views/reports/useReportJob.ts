import {useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {ArchiveSizeError} from '../../reports/createZipArchive';
import type {ReportPlan} from '../../reports/planReport';
import {useAppDispatch} from '../../store/hooks';
import {writeReportArchive, writeReportFiles} from '../../store/reportThunks';
import type {WrittenFiles} from '../../store/reportThunks';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

interface ReportJobControls {
  /** The completed fraction while a job runs, otherwise `null`. */
  progress: number | null;
  /** Resolves to `null` if the job is cancelled or refused, or one is running. */
  writeFiles: (
    plan: ReportPlan,
    options: {isArchived: boolean},
  ) => Promise<WrittenFiles | null>;
  cancelJob: () => void;
}

const waitForFrame = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => resolve()));

/** Runs one job at a time; unmounting cancels it. */
export const useReportJob = (projectId: string): ReportJobControls => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showError} = useNotice();
  const [progress, setProgress] = useState<number | null>(null);
  const runningJob = useRef<AbortController>(null);
  const cancelJob = (): void => runningJob.current?.abort();
  useEffect(() => cancelJob, []);

  const writeFiles: ReportJobControls['writeFiles'] = async (
    plan,
    {isArchived},
  ) => {
    if (runningJob.current) {
      return null;
    }
    runningJob.current = new AbortController();
    const job = {signal: runningJob.current.signal, onProgress: setProgress};
    setProgress(0);
    try {
      // Lets the progress bar appear before the first slice of work.
      await waitForFrame();
      return await dispatch(
        isArchived
          ? writeReportArchive(projectId, plan, job)
          : writeReportFiles(projectId, plan.files, job),
      );
    } catch (error) {
      if (error instanceof ArchiveSizeError) {
        showError(formatMessage(messages.archiveTooLarge));
      } else if (!job.signal.aborted) {
        throw error;
      }
      return null;
    } finally {
      runningJob.current = null;
      setProgress(null);
    }
  };

  return {progress, writeFiles, cancelJob};
};
