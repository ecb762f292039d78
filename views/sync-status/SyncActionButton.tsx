import LogIn from 'lucide-react-native/icons/log-in';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {spacing} from '../../helpers/metrics';
import {useAppDispatch} from '../../store/hooks';
import type {SyncPhase} from '../../store/syncStatus';
import {syncNow} from '../../store/syncThunks';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';

interface SyncActionButtonProps {
  phase: SyncPhase;
  /** Called before the sign-in screen opens. */
  onNavigate?: () => void;
}

/** "Sync now", or "Sign in again" when that is what stops the sync. */
export const SyncActionButton: FC<SyncActionButtonProps> = ({
  phase,
  onNavigate,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState<'idle' | 'busy' | 'failed'>('idle');

  const handleSync = async () => {
    setAttempt('busy');
    setAttempt((await dispatch(syncNow())) ? 'idle' : 'failed');
  };

  if (phase === 'signedOut') {
    return (
      <Button
        label={formatMessage(messages.signInAgain)}
        icon={LogIn}
        variant="tinted"
        onPress={() => {
          onNavigate?.();
          navigation.showModal('SignIn', {});
        }}
      />
    );
  }
  return (
    <View style={styles.container}>
      {attempt === 'failed' && phase !== 'synced' && (
        <Banner tone="error" message={formatMessage(messages.syncFailed)} />
      )}
      <Button
        label={formatMessage(messages.syncNow)}
        icon={RefreshCw}
        variant="secondary"
        isBusy={attempt === 'busy'}
        onPress={handleSync}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
});
