import BookOpen from 'lucide-react-native/icons/book-open';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Avatar} from '../../components/Avatar';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {APP_VERSION} from '../../helpers/appVersion';
import {useAppSelector} from '../../store/hooks';
import {selectUser} from '../../store/session';
import {useNavigation} from '../shell/useNavigation';
import {SyncSettings} from '../sync-status/SyncSettings';
import {messages} from './messages';
import {SignOutButton} from './SignOutButton';
import {SubscriptionRow} from './SubscriptionRow';

export const Settings: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const email = useAppSelector(selectUser)?.email ?? '';
  return (
    <Screen header={<TabHeader title={formatMessage(messages.title)} />}>
      <ListCard>
        <ListRow
          leading={<Avatar email={email} />}
          title={email}
          isTitleSingleLine
          subtitle={formatMessage(messages.signedIn)}
        />
        <SubscriptionRow />
        <ListRow
          icon={DatabaseBackup}
          title={formatMessage(messages.backups)}
          onPress={() => navigation.push('Backups', {})}
        />
      </ListCard>
      <SyncSettings />
      <ListCard>
        <ListRow
          icon={BookOpen}
          title={formatMessage(messages.guide)}
          onPress={() => navigation.push('Guide', {})}
        />
        <ListRow
          icon={Scale}
          title={formatMessage(messages.licences)}
          onPress={() => navigation.push('Licences', {})}
        />
        <ListRow
          icon={Info}
          title={formatMessage(messages.version)}
          value={APP_VERSION}
        />
      </ListCard>
      <SignOutButton
        variant="secondary"
        label={formatMessage(messages.signOut)}
      />
      <ListCard>
        <ListRow
          icon={Trash}
          titleColor="danger"
          title={formatMessage(messages.deleteAccount)}
          onPress={() => navigation.push('DeleteAccount', {})}
        />
      </ListCard>
    </Screen>
  );
};
