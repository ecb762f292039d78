import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useRef} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CameraBadge} from '../../components/CameraBadge';
import {FieldRow} from '../../components/forms/FieldRow';
import {Form} from '../../components/forms/Form';
import {Sheet} from '../../components/Sheet';
import {
  getLoggedTakeNumbers,
  getNextTakeNumber,
  getUsedTakeNumbers,
} from '../../domain/logPosition';
import type {CameraPosition} from '../../domain/logPosition';
import {getSlateKey} from '../../domain/slate';
import {
  createSlateCorrectionSchema,
  parseSlateTexts,
  toSlateTexts,
} from '../../domain/slateForm';
import {parseSlateNumber} from '../../domain/slateSchema';
import type {LogSnapshot} from '../../store/logSelectors';
import {saveSlateCorrection} from '../../store/logSlateThunks';
import {formatSlateTake} from './logLabels';
import {messages} from './messages';
import {SlateField} from './SlateField';
import {slateFieldMessages} from './slateFieldMessages';
import {useSheetAction} from './useSheetAction';

interface SlateSheetProps {
  snapshot: LogSnapshot;
  current: CameraPosition;
  onClose: () => void;
}

/** Corrects the slate, and the next take and clip of the camera on screen. */
export const SlateSheet: FC<SlateSheetProps> = ({
  snapshot: {context, position},
  current,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const [isBusy, submit] = useSheetAction(onClose);
  const {project} = context;
  const isUk = project.slatingStyle === 'UK';
  const {letter} = current.camera.row;
  const formik = useFormik({
    initialValues: {
      ...toSlateTexts(position.slate),
      takeNumber: String(current.takeNumber),
      clipNumber: String(current.clipNumber),
    },
    validationSchema: createSlateCorrectionSchema(isUk),
    onSubmit: texts =>
      submit(
        saveSlateCorrection(project.id, {
          slate: parseSlateTexts(texts),
          takeNumber: parseSlateNumber(texts.takeNumber) ?? current.takeNumber,
          clipNumber: parseSlateNumber(texts.clipNumber) ?? current.clipNumber,
        }),
      ),
  });

  const slate = parseSlateTexts(formik.values);
  const slateKey = getSlateKey(slate);
  const takeNumber = parseSlateNumber(formik.values.takeNumber);
  const loggedTakeNumbers = getLoggedTakeNumbers(
    position.dayTakes,
    current.camera,
    slate,
  );
  const usedTakeNumbers = getUsedTakeNumbers(context, current.camera, slate);

  // The take field follows the typed slate until the user types a take.
  const filled = useRef({slateKey, text: formik.values.takeNumber});
  const fillTakeNumber = useEffectEvent(() => {
    if (
      filled.current.slateKey !== slateKey &&
      filled.current.text === formik.values.takeNumber
    ) {
      filled.current = {
        slateKey,
        text: String(getNextTakeNumber(loggedTakeNumbers)),
      };
      formik.setFieldValue('takeNumber', filled.current.text);
    }
  });
  useEffect(() => fillTakeNumber(), [slateKey]);

  return (
    <Sheet
      title={formatMessage(messages.slateTitle)}
      leading={<CameraBadge letter={letter} />}
      onClose={onClose}
      footer={
        <Button
          label={formatMessage(messages.save)}
          isBusy={isBusy}
          onPress={formik.submitForm}
        />
      }>
      <Form formik={formik} messages={slateFieldMessages}>
        <FieldRow>
          {project.episodic && (
            <SlateField name="episode" label={messages.episodeField} />
          )}
          <SlateField name="scene" label={messages.sceneField} />
          {isUk ? (
            <SlateField name="slateNumber" label={messages.slateField} />
          ) : (
            <SlateField name="setupSuffix" label={messages.setupField} />
          )}
        </FieldRow>
        <FieldRow>
          <SlateField name="takeNumber" label={messages.takeField} />
          <SlateField name="clipNumber" label={messages.clipField} />
        </FieldRow>
      </Form>
      {takeNumber !== null && usedTakeNumbers.includes(takeNumber) && (
        <Banner
          tone="warning"
          message={formatMessage(messages.repeatWarning, {
            letter,
            take: formatSlateTake(slate, takeNumber),
          })}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {formatMessage(messages.slateHint, {letter})}
      </AppText>
    </Sheet>
  );
};
