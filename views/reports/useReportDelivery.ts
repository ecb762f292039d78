import {useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import type {Message} from '../../i18n/createMessages';
import type {ReportPlan} from '../../reports/planReport';
import type {CachedFile} from '../../services/FileService';
import {selectRecipientAddresses} from '../../store/distribution';
import {useAppStore, useServices} from '../../store/hooks';
import {selectReportPlan} from '../../store/reportSelectors';
import {composeReportMail, writeReportFiles} from '../../store/reportThunks';
import {useSubscriptionGate} from '../paywall/useSubscriptionGate';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

export type DeliverySheet = 'shareOrSave' | 'noRecipients' | 'noMailAccount';

export interface ReportDelivery {
  /** The completed fraction while files are being made, otherwise `null`. */
  progress: number | null;
  isCheckingAccess: boolean;
  sheet: DeliverySheet | null;
  setSheet: (sheet: DeliverySheet | null) => void;
  cancel: () => void;
  saveFiles: () => void;
  shareFiles: () => void;
  sendToDistro: () => void;
}

const waitForFrame = (): Promise<void> =>
  new Promise(resolve => requestAnimationFrame(() => resolve()));

/** Reads the selection when a job starts, which can be after the Paywall closes. */
export const useReportDelivery = (projectId: string): ReportDelivery => {
  const {formatMessage} = useIntl();
  const {dispatch, getState} = useAppStore();
  const {files, share} = useServices();
  const runAction = useAction();
  const {showSuccess, showError} = useNotice();
  const requireSubscription = useSubscriptionGate();
  const [progress, setProgress] = useState<number | null>(null);
  const [isCheckingAccess, setIsCheckingAccess] = useState(false);
  const [sheet, setSheet] = useState<DeliverySheet | null>(null);
  const runningJob = useRef<AbortController>(null);
  const cancel = (): void => runningJob.current?.abort();
  useEffect(() => cancel, []);

  const makeFiles = async (plan: ReportPlan): Promise<CachedFile[] | null> => {
    const controller = new AbortController();
    const {signal} = controller;
    runningJob.current = controller;
    setProgress(0);
    try {
      // iOS cannot present a system dialog while a sheet is being dismissed.
      await waitForFrame();
      return await dispatch(
        writeReportFiles(projectId, plan.files, {
          signal,
          onProgress: setProgress,
        }),
      );
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      runningJob.current = null;
      setProgress(null);
    }
  };

  const deliverFiles = (
    deliver: (cachedFiles: CachedFile[], plan: ReportPlan) => Promise<void>,
    failureMessage: Message,
  ): Promise<boolean> =>
    runAction(
      async () => {
        const plan = selectReportPlan(getState(), projectId);
        if (plan && plan.files.length > 0 && !runningJob.current) {
          const cachedFiles = await makeFiles(plan);
          if (cachedFiles) {
            await deliver(cachedFiles, plan);
          }
        }
      },
      {failureMessage},
    );

  const runForSubscriber = async (action: () => void): Promise<void> => {
    setSheet(null);
    setIsCheckingAccess(true);
    await runAction(() => requireSubscription(action));
    setIsCheckingAccess(false);
  };

  const saveToDevice = async (cachedFiles: CachedFile[]): Promise<void> => {
    const count = await files.saveToDevice(cachedFiles);
    const totalCount = cachedFiles.length;
    if (count === totalCount) {
      showSuccess(formatMessage(messages.saved, {count}));
    } else if (count > 0) {
      showError(formatMessage(messages.savedSome, {count, totalCount}));
    }
  };

  const openComposer = async (
    cachedFiles: CachedFile[],
    plan: ReportPlan,
  ): Promise<void> => {
    const result = await dispatch(
      composeReportMail(projectId, plan, cachedFiles),
    );
    if (result === 'noMailAccount') {
      setSheet('noMailAccount');
    }
  };

  return {
    progress,
    isCheckingAccess,
    sheet,
    setSheet,
    cancel,
    saveFiles() {
      setSheet(null);
      deliverFiles(saveToDevice, messages.saveFailed);
    },
    shareFiles: () =>
      runForSubscriber(() =>
        deliverFiles(
          cachedFiles => share.openShareSheet(cachedFiles),
          messages.shareFailed,
        ),
      ),
    sendToDistro: () =>
      runForSubscriber(() =>
        selectRecipientAddresses(getState(), projectId).length === 0
          ? setSheet('noRecipients')
          : deliverFiles(openComposer, messages.shareFailed),
      ),
  };
};
