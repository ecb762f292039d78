import {useFormik} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FieldRow} from '../../components/forms/FieldRow';
import {Form} from '../../components/forms/Form';
import {OptionTile} from '../../components/OptionTile';
import {Sheet} from '../../components/Sheet';
import {TileGrid} from '../../components/TileGrid';
import {proposeSceneSlateNumber} from '../../domain/logOffers';
import {getNextSetupSlate} from '../../domain/logTransitions';
import type {Slate} from '../../domain/rows';
import {formatSlateLabel, getSlateKey} from '../../domain/slate';
import {
  createNewSceneSchema,
  parseSlateTexts,
  toSlateTexts,
} from '../../domain/slateForm';
import type {SlateTexts} from '../../domain/slateForm';
import {findLastSetup} from '../../domain/takeIndex';
import type {LogSnapshot} from '../../store/logSelectors';
import {startScene} from '../../store/logSlateThunks';
import {TakeLoadProgress} from '../sync-status/TakeLoadProgress';
import {messages} from './messages';
import {SlateField} from './SlateField';
import {slateFieldMessages} from './slateFieldMessages';
import {useSheetAction} from './useSheetAction';

interface NewSceneSheetProps {
  snapshot: LogSnapshot;
  onClose: () => void;
}

export const NewSceneSheet: FC<NewSceneSheetProps> = ({
  snapshot: {context, position},
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const [isBusy, submit] = useSheetAction(onClose);
  const [continuedSlateKey, setContinuedSlateKey] = useState<string | null>(
    null,
  );
  const {project, takesByDay} = context;
  const isUk = project.slatingStyle === 'UK';

  /** A US scene that has takes resumes at its next unused letter by default. */
  const resolveSlate = (
    texts: SlateTexts,
  ): {slate: Slate; lastSetup: Slate | null} => {
    const typed = parseSlateTexts(texts);
    const lastSetup =
      isUk || !typed.scene ? null : findLastSetup(takesByDay, typed);
    if (!lastSetup) {
      return {slate: typed, lastSetup};
    }
    const isContinued = getSlateKey(lastSetup) === continuedSlateKey;
    return {
      slate: isContinued ? lastSetup : getNextSetupSlate(lastSetup),
      lastSetup,
    };
  };

  const formik = useFormik({
    initialValues: toSlateTexts({
      episode: position.slate.episode,
      scene: null,
      setupSuffix: null,
      slateNumber: proposeSceneSlateNumber(context, position),
    }),
    validationSchema: createNewSceneSchema(isUk),
    onSubmit: texts =>
      submit(startScene(project.id, resolveSlate(texts).slate)),
  });
  const {slate, lastSetup} = resolveSlate(formik.values);
  const needsEpisode = project.episodic && position.slate.episode === null;

  return (
    <Sheet
      title={formatMessage(messages.newSceneTitle)}
      onClose={onClose}
      footer={
        <Button
          label={
            slate.scene && formik.isValid
              ? formatMessage(messages.startSlate, {
                  slate: formatSlateLabel(slate),
                })
              : formatMessage(messages.startScene)
          }
          isBusy={isBusy}
          onPress={formik.submitForm}
        />
      }>
      <Form formik={formik} messages={slateFieldMessages}>
        <FieldRow>
          {project.episodic && (
            <SlateField
              name="episode"
              label={messages.episodeField}
              autoFocus={needsEpisode}
            />
          )}
          <SlateField
            name="scene"
            label={messages.sceneField}
            autoFocus={!needsEpisode}
          />
          {isUk && (
            <SlateField name="slateNumber" label={messages.slateField} />
          )}
        </FieldRow>
      </Form>
      {lastSetup && (
        <>
          <AppText color="textSecondary">
            {formatMessage(messages.sceneShotBefore, {
              scene: lastSetup.scene,
              slate: formatSlateLabel(lastSetup),
            })}
          </AppText>
          <TileGrid columnCount={2}>
            <OptionTile
              label={formatSlateLabel(getNextSetupSlate(lastSetup))}
              detail={formatMessage(messages.nextUnusedSetup)}
              isSelected={slate !== lastSetup}
              onPress={() => setContinuedSlateKey(null)}
            />
            <OptionTile
              label={formatSlateLabel(lastSetup)}
              detail={formatMessage(messages.continueSetup)}
              isSelected={slate === lastSetup}
              onPress={() => setContinuedSlateKey(getSlateKey(lastSetup))}
            />
          </TileGrid>
        </>
      )}
      <TakeLoadProgress projectId={project.id} />
    </Sheet>
  );
};
