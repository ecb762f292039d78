import {useState} from 'react';
import {ServerError} from '../../domain/serverApi';
import type {Message} from '../../i18n/createMessages';
import {getFailureMessage} from './getFailureMessage';
import type {ReasonMessages} from './getFailureMessage';
import {useBusyAction} from './useBusyAction';
import {useIsMounted} from './useIsMounted';

interface InlineFailure {
  message: Message;
  /** True when the same request can succeed if it is sent again. */
  isRetryable?: boolean;
}

interface InlineAction {
  isBusy: boolean;
  failure: InlineFailure | null;
  setFailure: (failure: InlineFailure | null) => void;
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

/**
 * `useBusyAction` that keeps a server's refusal for display beside the control.
 * Once the control has unmounted, a failure gets a notice with `noticeMessage`,
 * which names the action, or else with the message for its reason.
 */
export const useInlineAction = (
  reasonMessages: ReasonMessages,
  noticeMessage?: Message,
): InlineAction => {
  const isMounted = useIsMounted();
  const [isBusy, runBusyAction] = useBusyAction();
  const [failure, setFailure] = useState<InlineFailure | null>(null);

  const runAction = async (action: () => Promise<unknown>): Promise<void> => {
    await runBusyAction(
      async () => {
        setFailure(null);
        try {
          await action();
        } catch (error) {
          if (!(error instanceof ServerError) || !isMounted()) {
            throw error;
          }
          setFailure({
            message: getFailureMessage(error, reasonMessages),
            isRetryable:
              error.reason === 'timeout' || error.reason === 'unreachable',
          });
        }
      },
      {reasonMessages, failureMessage: noticeMessage},
    );
  };
  return {isBusy, failure, setFailure, runAction};
};
