import Lock from 'lucide-react-native/icons/lock';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import type {Message} from '../../i18n/createMessages';
import {messages} from './messages';

interface ReadOnlyBannerProps {
  message?: Message;
}

export const ReadOnlyBanner: FC<ReadOnlyBannerProps> = ({
  message = messages.readOnly,
}) => {
  const {formatMessage} = useIntl();
  return <Banner icon={Lock} message={formatMessage(message)} />;
};
