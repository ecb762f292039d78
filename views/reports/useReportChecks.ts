import {useEffect, useReducer, useState} from 'react';
import type {ReportSelection} from '../../domain/reportOptions';
import type {ReportIssue} from '../../reports/checks';
import {useAppDispatch, useServices} from '../../store/hooks';
import {
  selectIsSyncStale,
  selectReportPlan,
  selectReportSelection,
} from '../../store/reportSelectors';
import {checkReport} from '../../store/reportThunks';
import {selectUnreadableRowCount} from '../../store/rowSelectors';
import {useNow} from '../log/useNow';
import {useIsScreenVisible} from '../shell/ScreenVisibility';
import {useVisibleSelector} from '../shell/useVisibleSelector';

interface CheckResult {
  selection: ReportSelection;
  status: 'done' | 'failed';
  issues: ReportIssue[];
}

export interface ReportChecksState {
  status: CheckResult['status'] | 'running';
  issues: ReportIssue[];
  unreadableRowCount: number;
  isSyncStale: boolean;
  retry: () => void;
}

/** Runs the checks in the background, and only while the screen is visible. */
export const useReportChecks = (projectId: string): ReportChecksState => {
  const dispatch = useAppDispatch();
  const {crashReporter} = useServices();
  const isVisible = useIsScreenVisible();
  const now = useNow();
  const selection = useVisibleSelector(state =>
    selectReportSelection(state, projectId),
  );
  const plan = useVisibleSelector(state => selectReportPlan(state, projectId));
  const unreadableRowCount = useVisibleSelector(state =>
    selectUnreadableRowCount(state, projectId),
  );
  const isSyncStale = useVisibleSelector(state =>
    selectIsSyncStale(state, projectId, now),
  );
  const [result, setResult] = useState<CheckResult | null>(null);
  const [attemptCount, retry] = useReducer((count: number) => count + 1, 0);

  // `plan` changes with every take, row and format that the checks depend on.
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const controller = new AbortController();
    const {signal} = controller;
    dispatch(checkReport(projectId, signal)).then(
      issues =>
        !signal.aborted && setResult({selection, status: 'done', issues}),
      (error: unknown) => {
        if (!signal.aborted) {
          crashReporter.reportError(error);
          setResult({selection, status: 'failed', issues: []});
        }
      },
    );
    return () => controller.abort();
  }, [
    attemptCount,
    crashReporter,
    dispatch,
    isVisible,
    plan,
    projectId,
    selection,
  ]);

  const currentResult = result?.selection === selection ? result : null;
  return {
    status: currentResult?.status ?? 'running',
    issues: currentResult?.issues ?? [],
    unreadableRowCount,
    isSyncStale,
    retry,
  };
};
