import {useState} from 'react';
import {useIntl} from 'react-intl';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_MAIL_BYTE_COUNT,
} from '../../domain/attachmentLimits';
import type {Message} from '../../i18n/createMessages';
import type {ReportPlan} from '../../reports/planReport';
import {selectRecipientAddresses} from '../../store/distribution';
import {useAppStore, useServices} from '../../store/hooks';
import {selectReportPlan} from '../../store/reportSelectors';
import {composeReportMail} from '../../store/reportThunks';
import type {WrittenFiles} from '../../store/reportThunks';
import {useSubscriptionGate} from '../paywall/useSubscriptionGate';
import {useAction} from '../shell/useAction';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';
import {useReportJob} from './useReportJob';

export type DeliverySheet =
  | {kind: 'shareOrSave' | 'noRecipients'}
  | {kind: 'noMailAccount'; onShare: () => void}
  | {
      kind: 'tooLargeForMail';
      byteCount: number;
      onShare: () => void;
      onMail: () => void;
    };

export interface ReportDelivery {
  /** The completed fraction while files are being made, otherwise `null`. */
  progress: number | null;
  isCheckingAccess: boolean;
  sheet: DeliverySheet | null;
  setSheet: (sheet: DeliverySheet | null) => void;
  cancelJob: () => void;
  saveFiles: () => void;
  saveArchive: () => void;
  shareFiles: () => void;
  sendToDistro: () => void;
}

type FileConsumer = (written: WrittenFiles, plan: ReportPlan) => Promise<void>;

/** The number of files above which each kind of delivery makes a ZIP archive. */
const MAX_FILE_COUNTS = {
  save: Infinity,
  saveArchive: 0,
  send: MAX_ATTACHMENT_COUNT,
};

/** Reads the selection when a job starts, which can be after the Paywall closes. */
export const useReportDelivery = (projectId: string): ReportDelivery => {
  const {formatMessage} = useIntl();
  const {dispatch, getState} = useAppStore();
  const {files, share} = useServices();
  const runAction = useAction();
  const {showSuccess, showError} = useNotice();
  const requireSubscription = useSubscriptionGate();
  const {progress, writeFiles, cancelJob} = useReportJob(projectId);
  const [isCheckingAccess, setIsCheckingAccess] = useState(false);
  const [sheet, setSheet] = useState<DeliverySheet | null>(null);

  const deliverFiles = (
    maxFileCount: number,
    consumeFiles: FileConsumer,
    failureMessage: Message,
  ): void => {
    setSheet(null);
    runAction(
      async () => {
        const plan = selectReportPlan(getState(), projectId);
        if (plan && plan.files.length > 0) {
          const written = await writeFiles(plan, {
            isArchived: plan.files.length > maxFileCount,
          });
          if (written) {
            await consumeFiles(written, plan);
          }
        }
      },
      {failureMessage},
    );
  };

  /** Returns a sheet's handler, which sends files that are already written. */
  const createSheetHandler = (send: () => Promise<void>) => (): void => {
    setSheet(null);
    runAction(send, {failureMessage: messages.shareFailed});
  };

  const runForSubscriber = async (action: () => void): Promise<void> => {
    setSheet(null);
    setIsCheckingAccess(true);
    await runAction(() => requireSubscription(action));
    setIsCheckingAccess(false);
  };

  const saveToDevice: FileConsumer = async ({cachedFiles}) => {
    const count = await files.saveToDevice(cachedFiles);
    const totalCount = cachedFiles.length;
    if (count === totalCount) {
      showSuccess(formatMessage(messages.saved, {count}));
    } else if (count > 0) {
      showError(formatMessage(messages.savedSome, {count, totalCount}));
    }
  };

  const openShareSheet: FileConsumer = ({cachedFiles}) =>
    share.openShareSheet(cachedFiles);

  const openComposer: FileConsumer = async (written, plan) => {
    const result = await dispatch(
      composeReportMail(projectId, plan, written.cachedFiles),
    );
    if (result === 'noMailAccount') {
      setSheet({
        kind: 'noMailAccount',
        onShare: createSheetHandler(() => openShareSheet(written, plan)),
      });
    }
  };

  const mailFiles: FileConsumer = async (written, plan) => {
    if (written.byteCount <= MAX_MAIL_BYTE_COUNT) {
      await openComposer(written, plan);
      return;
    }
    setSheet({
      kind: 'tooLargeForMail',
      byteCount: written.byteCount,
      onShare: createSheetHandler(() => openShareSheet(written, plan)),
      onMail: createSheetHandler(() => openComposer(written, plan)),
    });
  };

  return {
    progress,
    isCheckingAccess,
    sheet,
    setSheet,
    cancelJob,
    saveFiles: () =>
      deliverFiles(MAX_FILE_COUNTS.save, saveToDevice, messages.saveFailed),
    saveArchive: () =>
      deliverFiles(
        MAX_FILE_COUNTS.saveArchive,
        saveToDevice,
        messages.saveFailed,
      ),
    shareFiles: () =>
      runForSubscriber(() =>
        deliverFiles(
          MAX_FILE_COUNTS.send,
          openShareSheet,
          messages.shareFailed,
        ),
      ),
    sendToDistro: () =>
      runForSubscriber(() =>
        selectRecipientAddresses(getState(), projectId).length === 0
          ? setSheet({kind: 'noRecipients'})
          : deliverFiles(MAX_FILE_COUNTS.send, mailFiles, messages.shareFailed),
      ),
  };
};
