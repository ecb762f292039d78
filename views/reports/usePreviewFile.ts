import {useCallback, useEffect, useReducer, useState} from 'react';
import type {CachedFile} from '../../services/FileService';
import {useAppStore, useServices} from '../../store/hooks';
import {selectReportPlan} from '../../store/reportSelectors';
import {writeReportFiles} from '../../store/reportThunks';

export type PreviewState =
  | {status: 'rendering'; fraction: number}
  | {status: 'ready'; file: CachedFile}
  | {status: 'failed' | 'missing'};

interface PreviewFile {
  preview: PreviewState;
  retry: () => void;
  reportFailure: (error: unknown) => void;
}

const INITIAL_STATE: PreviewState = {status: 'rendering', fraction: 0};

/** Renders the file once, from the takes at that moment; unmounting cancels it. */
export const usePreviewFile = (
  projectId: string,
  fileName: string,
): PreviewFile => {
  const {dispatch, getState} = useAppStore();
  const {crashReporter} = useServices();
  const [preview, setPreview] = useState<PreviewState>(INITIAL_STATE);
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);
  const reportFailure = useCallback(
    (error: unknown) => {
      crashReporter.reportError(error);
      setPreview({status: 'failed'});
    },
    [crashReporter],
  );

  useEffect(() => {
    const plannedFiles = selectReportPlan(getState(), projectId)?.files ?? [];
    const controller = new AbortController();
    const {signal} = controller;
    setPreview(INITIAL_STATE);
    dispatch(
      writeReportFiles(
        projectId,
        plannedFiles.filter(({name}) => name === fileName),
        {
          signal,
          onProgress: fraction => setPreview({status: 'rendering', fraction}),
        },
      ),
    ).then(
      ({cachedFiles: [file]}) =>
        setPreview(file ? {status: 'ready', file} : {status: 'missing'}),
      (error: unknown) => !signal.aborted && reportFailure(error),
    );
    return () => controller.abort();
  }, [attemptCount, dispatch, fileName, getState, projectId, reportFailure]);

  return {preview, retry, reportFailure};
};
