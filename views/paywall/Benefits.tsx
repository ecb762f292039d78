import MailOpen from 'lucide-react-native/icons/mail-open';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {IconList} from '../../components/IconList';
import {messages} from './messages';

export const Benefits: FC = () => {
  const {formatMessage} = useIntl();
  return (
    <IconList
      items={[
        {icon: Send, text: formatMessage(messages.sendBenefit)},
        {icon: Users, text: formatMessage(messages.shareBenefit)},
        {icon: MailOpen, text: formatMessage(messages.joinBenefit)},
      ]}
    />
  );
};
