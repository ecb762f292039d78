import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';

export const NoProjectState: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={formatMessage(messages.noProjectTitle)}
      message={formatMessage(messages.noProjectMessage)}>
      <Button
        label={formatMessage(messages.goToProjects)}
        onPress={() => navigation.selectTab('Projects')}
      />
    </EmptyState>
  );
};
