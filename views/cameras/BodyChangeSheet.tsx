import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import type {Roll} from '../../domain/rows';
import type {BodyChange} from '../../store/cameraThunks';
import {messages} from './messages';

interface BodyChangeSheetProps {
  /** The rolls that a correction would rewrite, in code order. */
  rolls: readonly Roll[];
  onAnswer: (bodyChange: BodyChange) => void;
  onClose: () => void;
}

export const BodyChangeSheet: FC<BodyChangeSheetProps> = ({
  rolls,
  onAnswer,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  return (
    <ConfirmSheet
      title={formatMessage(messages.bodyTitle)}
      message={formatMessage(messages.bodyMessage, {
        count: rolls.length,
        firstCode: rolls.at(0)?.code,
        lastCode: rolls.at(-1)?.code,
      })}
      confirmLabel={formatMessage(messages.bodySwap)}
      onConfirm={() => onAnswer('swap')}
      alternative={{
        label: formatMessage(messages.bodyCorrection),
        onPress: () => onAnswer('correction'),
      }}
      onClose={onClose}
    />
  );
};
