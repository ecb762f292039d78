import {useEffect, useRef, useSyncExternalStore} from 'react';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {NotifierRoot} from 'react-native-notifier';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {NoticeBanner} from '../../components/NoticeBanner';
import type {NoticeFeed, ShownNotice} from '../../services/NoticeFeed';

const SHORT_DURATION_MS = 3000;
/** For a notice that has an action or reports a failure. */
const LONG_DURATION_MS = 6000;

/** The provider renders nothing, and so has no size to measure, without these. */
const INITIAL_METRICS = {
  frame: {x: 0, y: 0, width: 0, height: 0},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

interface NoticeHostProps {
  notices: NoticeFeed;
}

const SlidingNotice: FC<NoticeHostProps & {notice: ShownNotice}> = ({
  notices,
  notice,
}) => {
  const notifierRef = useRef<NotifierRoot>(null);
  useEffect(() => {
    const onDismiss = (): void => notices.dismissNotice(notice.id);
    notifierRef.current?.showNotification({
      Component: NoticeBanner,
      componentProps: {...notice, onDismiss},
      containerStyle: styles.inFlow,
      duration:
        notice.action || notice.tone === 'error'
          ? LONG_DURATION_MS
          : SHORT_DURATION_MS,
      onHidden: onDismiss,
    });
  }, [notices, notice]);
  return <NotifierRoot ref={notifierRef} omitGlobalMethodsHookup />;
};

/** Draws the current notice. It is sized to it, so other touches pass through. */
export const NoticeHost: FC<NoticeHostProps> = ({notices}) => {
  const notice = useSyncExternalStore(notices.subscribe, notices.getNotice);
  return (
    notice && (
      <SafeAreaProvider initialMetrics={INITIAL_METRICS} style={styles.host}>
        <SafeAreaView edges={['top']}>
          <GestureHandlerRootView style={styles.inFlow}>
            <SlidingNotice key={notice.id} notices={notices} notice={notice} />
          </GestureHandlerRootView>
        </SafeAreaView>
      </SafeAreaProvider>
    )
  );
};

const styles = StyleSheet.create({
  // The provider cannot measure a view of zero height.
  host: {position: 'absolute', top: 0, right: 0, left: 0, minHeight: 1},
  inFlow: {position: 'relative'},
});
