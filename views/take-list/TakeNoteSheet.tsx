import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectTake} from '../../store/rowSelectors';
import {selectCameraLetter} from '../../store/takeSelectors';
import {editTake} from '../../store/takeThunks';
import {useAction} from '../shell/useAction';
import {NotesSheet} from '../take-fields/NotesSheet';
import {formatTakeLabel} from './formatTakeLabel';

interface TakeNoteSheetProps {
  projectId: string;
  /** `null` while the sheet is closed. */
  takeId: string | null;
  onClose: () => void;
}

/** Edits the note of a logged take. It stays open if the note is not stored. */
export const TakeNoteSheet: FC<TakeNoteSheetProps> = ({
  projectId,
  takeId,
  onClose,
}) => {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const take = useAppSelector(state =>
    takeId === null ? undefined : selectTake(state, projectId, takeId),
  );
  const letter = useAppSelector(
    state => take && selectCameraLetter(state, take),
  );
  if (!take || !letter) {
    return null;
  }
  return (
    <NotesSheet
      cameraLetter={letter}
      takeLabel={formatTakeLabel(intl, take)}
      notes={take.notes}
      onSubmit={async notes => {
        const saveNote = () => dispatch(editTake(projectId, take.id, {notes}));
        if (await runAction(saveNote)) {
          onClose();
        }
      }}
      onClose={onClose}
    />
  );
};
