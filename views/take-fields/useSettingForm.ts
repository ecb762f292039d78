import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import {object} from 'yup';
import {createTextSchema} from '../../domain/takeFields';
import type {TextSetting} from '../../domain/takeFields';
import type {FieldSheetProps} from './FieldSheetProps';

interface SettingForm {
  formik: FormikContextType<{text: string}>;
  /** Stores valid `text`, such as a preset, and closes the sheet. */
  applyText: (text: string) => void;
}

export const useSettingForm = (
  setting: TextSetting,
  {settings, onChange, onClose}: FieldSheetProps,
): SettingForm => {
  const applyText = (text: string): void => {
    onChange(setting.getPatch(text));
    onClose();
  };
  const formik = useFormik({
    initialValues: {text: setting.format(settings)},
    validationSchema: object({text: createTextSchema(setting.parse)}),
    onSubmit: ({text}) => applyText(text),
  });
  return {formik, applyText};
};
