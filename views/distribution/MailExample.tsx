import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {Section} from '../../components/Section';
import {fillMailTemplate, formatMailDate} from '../../domain/mailTemplate';
import type {MailTemplate} from '../../domain/mailTemplate';
import type {Project} from '../../domain/rows';
import {toShootDate} from '../../domain/shootDate';
import {selectCurrentPosition} from '../../store/logSelectors';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {messages} from './messages';

interface MailExampleProps {
  project: Project;
  template: MailTemplate;
}

/** The template as it would be sent for the current day, or for a first day. */
export const MailExample: FC<MailExampleProps> = ({project, template}) => {
  const {formatMessage} = useIntl();
  const day = useVisibleSelector(
    state => selectCurrentPosition(state, project.id).day,
  );
  const {subject, message} = fillMailTemplate(template, {
    project: project.name,
    day: String(day?.dayNumber ?? 1),
    date: formatMailDate(day?.date ?? toShootDate(Date.now())),
  });
  return (
    <Section title={formatMessage(messages.example)}>
      <Card>
        <AppText variant="bodyStrong">{subject}</AppText>
        <Divider />
        <AppText color="textSecondary">{message}</AppText>
      </Card>
    </Section>
  );
};
