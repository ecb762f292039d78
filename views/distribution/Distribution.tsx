import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {Form} from '../../components/forms/Form';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import type {RouteParams} from '../../services/RouteParams';
import {selectRecipientAddresses} from '../../store/distribution';
import {useAppSelector} from '../../store/hooks';
import {selectProject, selectProjectRole} from '../../store/rowSelectors';
import {MissingProject} from '../project-parts/MissingProject';
import {ReadOnlyBanner} from '../project-parts/ReadOnlyBanner';
import {GuideLink} from '../shell/GuideLink';
import {UnsavedChangesGuard} from '../shell/UnsavedChangesGuard';
import {useTopBar} from '../shell/useTopBar';
import {MailExample} from './MailExample';
import {messages} from './messages';
import {RecipientInput} from './RecipientInput';
import {RecipientList} from './RecipientList';
import {TemplateField} from './TemplateField';
import {useRecipientForm} from './useRecipientForm';
import {useTemplateForm} from './useTemplateForm';

export const Distribution: FC<RouteParams['Distribution']> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const project = useAppSelector(state => selectProject(state, projectId));
  const isReadOnly = useAppSelector(
    state => selectProjectRole(state, projectId) !== 'owner',
  );
  const addresses = useAppSelector(state =>
    selectRecipientAddresses(state, projectId),
  );
  const recipientForm = useRecipientForm(projectId);
  const templateForm = useTemplateForm(projectId, isReadOnly);
  const [isReordering, setIsReordering] = useState(false);
  const canReorder = !isReadOnly && addresses.length > 1;
  const ownerControls = canReorder && isReordering ? 'reorder' : 'remove';
  useTopBar({
    action: canReorder
      ? {
          label: formatMessage(isReordering ? messages.done : messages.reorder),
          onPress: () => setIsReordering(!isReordering),
        }
      : null,
  });

  if (!project) {
    return <MissingProject />;
  }
  return (
    <Screen
      footer={
        templateForm.dirty && (
          <Button
            label={formatMessage(messages.saveTemplate)}
            isBusy={templateForm.isSubmitting}
            onPress={templateForm.submitForm}
          />
        )
      }>
      {isReadOnly && <ReadOnlyBanner message={messages.ownerOnly} />}
      <Section
        title={formatMessage(messages.recipients, {count: addresses.length})}>
        <RecipientList
          projectId={projectId}
          addresses={addresses}
          controls={isReadOnly ? 'none' : ownerControls}
        />
        {!isReadOnly && (
          <Form formik={recipientForm} messages={messages}>
            <RecipientInput />
          </Form>
        )}
      </Section>
      <Form formik={templateForm} messages={messages}>
        <TemplateField name="subject" isReadOnly={isReadOnly} />
        <TemplateField name="message" isReadOnly={isReadOnly} />
      </Form>
      <MailExample project={project} template={templateForm.values} />
      <GuideLink pageId="distro" label={formatMessage(messages.guide)} />
      <UnsavedChangesGuard
        hasChanges={recipientForm.dirty || templateForm.dirty}
      />
    </Screen>
  );
};
