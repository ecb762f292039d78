import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {FC} from 'react';
import {IconButton} from '../../components/IconButton';
import type {Message} from '../../i18n/createMessages';
import {useServices} from '../../store/hooks';
import {useAction} from './useAction';

interface PasteButtonProps {
  accessibilityLabel: string;
  /** Shown when the clipboard cannot be read or `onPaste` rejects. */
  failureMessage: Message;
  onPaste: (text: string) => void | Promise<void>;
}

/** The clipboard icon at the trailing edge of a text input. */
export const PasteButton: FC<PasteButtonProps> = ({
  accessibilityLabel,
  failureMessage,
  onPaste,
}) => {
  const {clipboard} = useServices();
  const runAction = useAction();
  return (
    <IconButton
      icon={ClipboardPaste}
      color="accent"
      accessibilityLabel={accessibilityLabel}
      onPress={() =>
        runAction(async () => onPaste(await clipboard.readText()), {
          failureMessage,
        })
      }
    />
  );
};
