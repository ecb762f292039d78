import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ServerError} from '../../domain/serverApi';
import type {Message} from '../../i18n/createMessages';
import {useServices} from '../../store/hooks';
import {getFailureMessage} from './getFailureMessage';
import type {ReasonMessages} from './getFailureMessage';

export interface ActionOptions {
  /** Replaces the default message of every failure. */
  failureMessage?: Message;
  reasonMessages?: ReasonMessages;
}

/** Never rejects; resolves to whether `action` succeeded. */
export type RunAction = (
  action: () => Promise<unknown>,
  options?: ActionOptions,
) => Promise<boolean>;

/** Runs asynchronous work for a press and shows a notice when it fails. */
export const useAction = (): RunAction => {
  const {formatMessage} = useIntl();
  const {notices, haptics, crashReporter} = useServices();
  return useCallback(
    async (action, {failureMessage, reasonMessages} = {}) => {
      try {
        await action();
        return true;
      } catch (error) {
        if (!(error instanceof ServerError)) {
          crashReporter.reportError(error);
        }
        haptics.playFeedback('error');
        notices.showNotice({
          tone: 'error',
          message: formatMessage(
            failureMessage ?? getFailureMessage(error, reasonMessages),
          ),
        });
        return false;
      }
    },
    [crashReporter, formatMessage, haptics, notices],
  );
};
