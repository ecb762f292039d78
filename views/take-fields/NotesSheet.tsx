import {useFormik} from 'formik';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {object} from 'yup';
import {TextField} from '../../components/forms/TextField';
import {MAX_LENGTH} from '../../domain/limits';
import {notesSchema} from '../../domain/takeFields';
import {EntrySheet} from './EntrySheet';
import {messages} from './messages';

const validationSchema = object({notes: notesSchema});

interface NotesSheetProps {
  cameraLetter: string;
  takeLabel: string;
  notes: string;
  /** The caller closes the sheet once `notes` is stored. */
  onSubmit: (notes: string) => void | Promise<void>;
  onClose: () => void;
}

export const NotesSheet: FC<NotesSheetProps> = ({
  cameraLetter,
  takeLabel,
  notes,
  onSubmit,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const formik = useFormik({
    initialValues: {notes},
    validationSchema,
    onSubmit: values => onSubmit(values.notes.trim()),
  });
  return (
    <EntrySheet
      formik={formik}
      title={formatMessage(messages.notesTitle, {takeLabel})}
      cameraLetter={cameraLetter}
      onClose={onClose}>
      <TextField
        name="notes"
        label={formatMessage(messages.notes)}
        placeholder={formatMessage(messages.notesPlaceholder)}
        errorValues={{
          max: MAX_LENGTH.notes,
          excess: formik.values.notes.trim().length - MAX_LENGTH.notes,
        }}
        isLabelHidden
        isSunken
        multiline
        autoFocus
        autoCorrect
      />
    </EntrySheet>
  );
};
