import {format} from 'date-fns/format';
import isEmpty from 'lodash/isEmpty';
import Trash from 'lucide-react-native/icons/trash';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {Screen} from '../../components/Screen';
import {SwitchRow} from '../../components/SwitchRow';
import type {Take} from '../../domain/rows';
import {formatSlateLabel} from '../../domain/slate';
import {isFalseClip} from '../../domain/takeDraft';
import {getChangedSettings} from '../../domain/takeFields';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCanWrite} from '../../store/rowSelectors';
import {selectCameraLetter, selectSetupTakes} from '../../store/takeSelectors';
import {deleteTake, restoreTake} from '../../store/takeThunks';
import {slateFieldMessages} from '../log/slateFieldMessages';
import {ReadOnlyBanner} from '../project-parts/ReadOnlyBanner';
import {GuideLink} from '../shell/GuideLink';
import {UnsavedChangesGuard} from '../shell/UnsavedChangesGuard';
import {useNotice} from '../shell/useNotice';
import {TakeFields} from '../take-fields/TakeFields';
import {formatTakeLabel} from '../take-list/formatTakeLabel';
import {DuplicateTakeBanner} from './DuplicateTakeBanner';
import {messages} from './messages';
import {PlacementCard} from './PlacementCard';
import {SlateFields} from './SlateFields';
import {useTakeForm} from './useTakeForm';

interface TakeFormProps {
  take: Take;
}

export const TakeForm: FC<TakeFormProps> = ({take}) => {
  const {projectId} = take;
  const intl = useIntl();
  const {formatMessage} = intl;
  const dispatch = useAppDispatch();
  const {showUndo} = useNotice();
  const {editor, formik, editedTake, hasChanges, ...form} = useTakeForm(take);
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const letter = useAppSelector(state => selectCameraLetter(state, take));
  const setupTakeCount = useAppSelector(
    state => selectSetupTakes(state, take).length,
  );
  const takeLabel = formatTakeLabel(intl, take);
  const canApplyToSetup =
    setupTakeCount > 0 && !isEmpty(getChangedSettings(editedTake, take));

  const deleteWithUndo = async (): Promise<void> => {
    const deletedTake = await dispatch(deleteTake(projectId, take.id));
    showUndo(formatMessage(messages.deleted, {takeLabel}), () =>
      dispatch(restoreTake(deletedTake)),
    );
  };

  const footer = canWrite && hasChanges && (
    <>
      {canApplyToSetup && (
        <SwitchRow
          title={formatMessage(messages.applyToSetup)}
          subtitle={formatMessage(messages.applyToSetupDetail, {
            count: setupTakeCount,
            slate: formatSlateLabel(take),
            letter,
          })}
          isOn={form.isAppliedToSetup}
          onChange={form.setIsAppliedToSetup}
        />
      )}
      <Button
        label={formatMessage(messages.save)}
        isBusy={editor.isFinishing}
        onPress={formik.submitForm}
      />
    </>
  );

  return (
    <Form formik={formik} messages={slateFieldMessages}>
      <Screen footer={footer}>
        {!canWrite && <ReadOnlyBanner />}
        <DuplicateTakeBanner take={take} takeLabel={takeLabel} />
        <SlateFields
          take={take}
          hasTakeNumber={!isFalseClip(editedTake)}
          isReadOnly={!canWrite}
        />
        <TakeFields
          projectId={projectId}
          cameraLetter={letter}
          takeLabel={takeLabel}
          settings={editedTake}
          previousSettings={take}
          isDisabled={!canWrite}
          isExpanded
          onChange={form.changeSettings}
        />
        <PlacementCard
          take={take}
          hasChanges={hasChanges}
          isReadOnly={!canWrite}
        />
        {canWrite && (
          <>
            <Button
              label={formatMessage(messages.delete)}
              icon={Trash}
              variant="dangerQuiet"
              onPress={() => editor.finishEditing(deleteWithUndo)}
            />
            <GuideLink
              pageId="editingTakes"
              label={formatMessage(messages.guide)}
            />
          </>
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatMessage(messages.loggedAt, {
            date: format(take.createdAt, 'EEE d MMM yyyy, HH:mm'),
          })}
        </AppText>
      </Screen>
      <UnsavedChangesGuard
        hasChanges={canWrite && hasChanges && !editor.isFinishing}
      />
    </Form>
  );
};
