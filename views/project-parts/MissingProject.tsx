import FolderX from 'lucide-react-native/icons/folder-x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';

export const MissingProject: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={FolderX}
        title={formatMessage(messages.missingTitle)}
        message={formatMessage(messages.missingMessage)}>
        <Button
          label={formatMessage(messages.backToProjects)}
          onPress={() => navigation.popToRoot('Projects')}
        />
      </EmptyState>
    </Screen>
  );
};
