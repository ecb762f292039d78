import FileX from 'lucide-react-native/icons/file-x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';

export const MissingReport: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={FileX}
        title={formatMessage(messages.missingReportTitle)}
        message={formatMessage(messages.missingReportMessage)}>
        <Button
          label={formatMessage(messages.backToReports)}
          onPress={navigation.close}
        />
      </EmptyState>
    </Screen>
  );
};
