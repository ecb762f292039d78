import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {IconList} from '../../components/IconList';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {deleteAccount} from '../../store/accountThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectProjects} from '../../store/rowSelectors';
import {selectUser} from '../../store/session';
import {selectIsOnline, selectPendingChangeCount} from '../../store/syncStatus';
import {ConfirmedActionButton} from '../shell/ConfirmedActionButton';
import {GuideLink} from '../shell/GuideLink';
import {useNotice} from '../shell/useNotice';
import {messages} from './messages';

const REMOVED_ITEMS = [
  'projectsGo',
  'backupsGo',
  'membershipsGo',
  'subscriptionGoes',
  'deviceDataGoes',
] as const;
const RETAINED_ITEMS = ['takesStay', 'trialStays'] as const;

/** The server may have deleted the account; a repeat finishes on this device. */
const REASON_MESSAGES = {
  unreachable: messages.deleteUnconfirmed,
  timeout: messages.deleteUnconfirmed,
};

export const DeleteAccount: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {showSuccess} = useNotice();
  const user = useAppSelector(selectUser);
  const isOnline = useAppSelector(selectIsOnline);
  const changeCount = useAppSelector(selectPendingChangeCount);
  const projectCount = useAppSelector(selectProjects).filter(
    ({ownerId}) => ownerId === user?.id,
  ).length;

  const confirmDeletion = async (): Promise<void> => {
    await dispatch(deleteAccount());
    showSuccess(formatMessage(messages.deleted));
  };

  return (
    <Screen
      footer={
        <>
          {!isOnline && (
            <Banner
              tone="warning"
              icon={CloudOff}
              message={formatMessage(messages.deleteOffline)}
            />
          )}
          <ConfirmedActionButton
            variant="danger"
            label={formatMessage(messages.deleteAccount)}
            confirmTitle={formatMessage(messages.deleteTitle)}
            confirmMessage={formatMessage(messages.deleteMessage)}
            reasonMessages={REASON_MESSAGES}
            action={confirmDeletion}
          />
        </>
      }>
      <AppText>
        {formatMessage(messages.deleteIntro, {email: user?.email})}
      </AppText>
      <Section title={formatMessage(messages.whatGoes)}>
        <Card>
          <IconList
            iconColor="danger"
            items={REMOVED_ITEMS.map(key => ({
              icon: X,
              text: formatMessage(messages[key], {projectCount, changeCount}),
            }))}
          />
        </Card>
      </Section>
      <Section title={formatMessage(messages.whatStays)}>
        <Card>
          <IconList
            iconColor="success"
            items={RETAINED_ITEMS.map(key => ({
              icon: Check,
              text: formatMessage(messages[key]),
            }))}
          />
        </Card>
      </Section>
      <GuideLink
        pageId="account"
        label={formatMessage(messages.accountGuide)}
      />
    </Screen>
  );
};
