import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import {useCallback, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import type {RouteParams} from '../../services/RouteParams';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectUnsyncedRecordIds} from '../../store/syncStatus';
import {
  deleteUnsyncedTakes,
  loadUnsyncedTakes,
} from '../../store/unsyncedTakeThunks';
import type {UnsyncedTakeSet} from '../../store/unsyncedTakeThunks';
import {GuideLink} from '../shell/GuideLink';
import {useAction} from '../shell/useAction';
import {useServerData} from '../shell/useServerData';
import {messages} from './messages';
import {UnsyncedTakeCard} from './UnsyncedTakeCard';

export const UnsyncedTakes: FC<RouteParams['UnsyncedTakes']> = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const recordIds = useAppSelector(selectUnsyncedRecordIds);
  const [result, reload] = useServerData(
    useCallback(
      () => dispatch(loadUnsyncedTakes(recordIds)),
      [dispatch, recordIds],
    ),
  );
  const [deletionTarget, setDeletionTarget] = useState<UnsyncedTakeSet | null>(
    null,
  );

  const handleDelete = (takeSet: UnsyncedTakeSet) => {
    setDeletionTarget(null);
    runAction(() => dispatch(deleteUnsyncedTakes(takeSet)));
  };

  if (result.status === 'loading') {
    return <LoadingState />;
  }
  if (result.status === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          title={formatMessage(messages.unsyncedFailedTitle)}
          message={formatMessage(messages.unsyncedFailedMessage)}>
          <Button label={formatMessage(messages.retry)} onPress={reload} />
        </EmptyState>
      </Screen>
    );
  }
  if (result.data.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={CloudCheck}
          title={formatMessage(messages.unsyncedEmptyTitle)}
          message={formatMessage(messages.unsyncedEmptyMessage)}>
          <GuideLink
            pageId="offline"
            label={formatMessage(messages.offlineGuide)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <Banner message={formatMessage(messages.unsyncedIntroduction)} />
      {result.data.map(takeSet => (
        <UnsyncedTakeCard
          key={takeSet.project.id}
          takeSet={takeSet}
          onDelete={() => setDeletionTarget(takeSet)}
        />
      ))}
      {deletionTarget && (
        <ConfirmSheet
          title={formatMessage(messages.deleteTitle, {
            count: deletionTarget.takes.length,
          })}
          message={formatMessage(messages.deleteMessage)}
          confirmLabel={formatMessage(messages.deleteConfirm)}
          isDestructive
          onConfirm={() => handleDelete(deletionTarget)}
          onClose={() => setDeletionTarget(null)}
        />
      )}
    </Screen>
  );
};
