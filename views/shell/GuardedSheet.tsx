import {useState} from 'react';
import type {FC} from 'react';
import {Sheet} from '../../components/Sheet';
import type {SheetProps} from '../../components/SheetPanel';
import {DiscardSheet} from './DiscardSheet';

interface GuardedSheetProps extends SheetProps {
  /** While true, dismissing the sheet offers to discard instead of calling `onClose`. */
  shouldConfirmClose: boolean;
  onDiscard: () => void;
}

export const GuardedSheet: FC<GuardedSheetProps> = ({
  shouldConfirmClose,
  onDiscard,
  onClose,
  ...sheetProps
}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  return isConfirming ? (
    <DiscardSheet
      onDiscard={onDiscard}
      onKeepEditing={() => setIsConfirming(false)}
    />
  ) : (
    <Sheet
      {...sheetProps}
      onClose={shouldConfirmClose ? () => setIsConfirming(true) : onClose}
    />
  );
};
