import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {findUnloggedCameras} from '../../domain/logOffers';
import {hasNoteOrCircle} from '../../domain/takeDraft';
import type {LogSnapshot} from '../../store/logSelectors';
import {useBusyAction} from '../shell/useBusyAction';
import {formatSlateTake} from './logLabels';
import type {SlateStep} from './LogSheet';
import {messages} from './messages';
import type {Slating} from './useSlating';

interface UnloggedDraftSheetProps {
  snapshot: LogSnapshot;
  step: SlateStep;
  slating: Slating;
  onClose: () => void;
}

/** Offers to log a draft's note or circle before `step` discards it. */
export const UnloggedDraftSheet: FC<UnloggedDraftSheetProps> = ({
  snapshot: {context, position},
  step,
  slating,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const [isBusy, runAction] = useBusyAction();
  // Held in state, because logging clears the drafts while the sheet is still open.
  const [cameras] = useState(() =>
    findUnloggedCameras(context, position).filter(({state}) =>
      hasNoteOrCircle(state.draft),
    ),
  );

  const logAndContinue = async (): Promise<void> => {
    if (await slating.logNextTakes('unlogged')) {
      slating.performStep(step);
    }
  };

  return (
    <ConfirmSheet
      title={formatMessage(messages.unloggedTitle, {
        take: formatSlateTake(position.slate, cameras[0]?.takeNumber ?? 1),
      })}
      message={formatMessage(messages.unloggedMessage, {
        count: cameras.length,
        letters: cameras.map(({camera}) => camera.row.letter).join(', '),
      })}
      confirmLabel={formatMessage(messages.logFirst)}
      isBusy={isBusy}
      alternative={{
        label: formatMessage(messages.discard),
        onPress: () => slating.performStep(step),
      }}
      onConfirm={() => runAction(logAndContinue)}
      onClose={onClose}
    />
  );
};
