import {useFormik} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Field} from '../../components/forms/Field';
import {FieldRow} from '../../components/forms/FieldRow';
import {SegmentedField} from '../../components/forms/SegmentedField';
import {Section} from '../../components/Section';
import {
  createFocusSchema,
  formatFocusTexts,
  parseFocusTexts,
} from '../../domain/focusSchema';
import type {FocusTexts} from '../../domain/focusSchema';
import {formatFocus} from '../../domain/takeLabels';
import {EntrySheet} from './EntrySheet';
import type {FieldSheetProps} from './FieldSheetProps';
import {messages} from './messages';
import {PresetGrid} from './PresetGrid';
import {FOCUS_PRESETS} from './presets';
import {RecentValues} from './RecentValues';
import {ValueInput} from './ValueInput';

type TextName = 'startText' | 'endText';

export const FocusSheet: FC<FieldSheetProps> = ({
  projectId,
  cameraLetter,
  distanceUnit,
  settings,
  onChange,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const applyTexts = (texts: FocusTexts): void => {
    onChange(parseFocusTexts(texts, distanceUnit));
    onClose();
  };
  const formik = useFormik({
    initialValues: formatFocusTexts(settings, distanceUnit),
    validationSchema: createFocusSchema(distanceUnit),
    onSubmit: applyTexts,
  });
  const {values} = formik;
  const isPull = values.mode === 'pull';
  // The end of a pull that the next preset fills.
  const [activeName, setActiveName] = useState<TextName>(
    values.startText === '' ? 'startText' : 'endText',
  );

  const selectPreset = (preset: string): void => {
    if (isPull) {
      formik.setFieldValue(activeName, preset);
      setActiveName('endText');
    } else {
      applyTexts({...values, startText: preset});
    }
  };

  const hint = formatMessage(messages[`${distanceUnit}Hint`]);
  const labels = {
    startText: formatMessage(messages.focusFrom),
    endText: formatMessage(messages.focusTo),
  };
  const presetGrid = (
    <PresetGrid
      presets={FOCUS_PRESETS[distanceUnit]}
      selected={values[isPull ? activeName : 'startText']}
      onSelect={selectPreset}
    />
  );

  return (
    <EntrySheet
      formik={formik}
      title={formatMessage(messages.focus)}
      cameraLetter={cameraLetter}
      onClose={onClose}>
      <SegmentedField
        name="mode"
        label={formatMessage(messages.focusMode)}
        isLabelHidden
        isSunken
        segments={[
          {value: 'fixed', label: formatMessage(messages.fixedFocus)},
          {value: 'pull', label: formatMessage(messages.focusPull)},
        ]}
      />
      {isPull ? (
        <Field hint={hint}>
          <FieldRow>
            {(['startText', 'endText'] as const).map(name => (
              <ValueInput
                key={name}
                name={name}
                label={labels[name]}
                isCompact
                onFocus={() => setActiveName(name)}
              />
            ))}
          </FieldRow>
        </Field>
      ) : (
        <ValueInput
          name="startText"
          label={formatMessage(messages.focus)}
          hint={hint}
        />
      )}
      <RecentValues
        projectId={projectId}
        format={take => formatFocus(take, distanceUnit)}
        onSelect={take => applyTexts(formatFocusTexts(take, distanceUnit))}
      />
      {isPull ? (
        <Section title={labels[activeName]}>{presetGrid}</Section>
      ) : (
        presetGrid
      )}
    </EntrySheet>
  );
};
