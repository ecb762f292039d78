import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {useServices} from '../../store/hooks';
import {messages} from './messages';
import {useAction} from './useAction';

interface Notices {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
  /** Offers Undo; a failure of `undo` gets its own notice. */
  showUndo: (message: string, undo: () => Promise<unknown>) => void;
}

export const useNotice = (): Notices => {
  const {formatMessage} = useIntl();
  const {notices} = useServices();
  const runAction = useAction();
  return useMemo(
    () => ({
      showSuccess: message => notices.showNotice({message, tone: 'success'}),
      showError: message => notices.showNotice({message, tone: 'error'}),
      showUndo: (message, undo) =>
        notices.showNotice({
          message,
          tone: 'info',
          action: {
            label: formatMessage(messages.undo),
            onPress: () => runAction(undo),
          },
        }),
    }),
    [formatMessage, notices, runAction],
  );
};
