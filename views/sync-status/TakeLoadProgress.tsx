import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {ProgressBar} from '../../components/ProgressBar';
import {spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import {
  selectTakeLoadProgress,
  selectUnreadableRowCount,
} from '../../store/rowSelectors';
import {
  selectDownloadProgress,
  selectIsDownloading,
} from '../../store/syncStatus';
import {messages} from './messages';

interface TakeLoadProgressProps {
  projectId: string;
}

const renderProgress = (label: string, fraction: number) => (
  <View style={styles.container}>
    <ProgressBar accessibilityLabel={label} fraction={fraction} />
    <AppText variant="caption" color="textSecondary" isTabular>
      {label}
    </AppText>
  </View>
);

/** Says why some takes are not on screen yet; renders nothing once all are. */
export const TakeLoadProgress: FC<TakeLoadProgressProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const {loadedCount, totalCount, isComplete} = useAppSelector(state =>
    selectTakeLoadProgress(state, projectId),
  );
  const download = useAppSelector(state =>
    selectDownloadProgress(state, projectId),
  );
  const isDownloading = useAppSelector(state =>
    selectIsDownloading(state, projectId),
  );
  const unreadableCount = useAppSelector(state =>
    selectUnreadableRowCount(state, projectId),
  );

  if (download) {
    return renderProgress(
      formatMessage(messages.downloadingTakes, {...download}),
      download.pulledCount / download.totalCount,
    );
  }
  if (!isComplete) {
    return renderProgress(
      formatMessage(messages.loadingTakes, {loadedCount, totalCount}),
      loadedCount / totalCount,
    );
  }
  if (!isDownloading && unreadableCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={formatMessage(
        isDownloading ? messages.downloadIncomplete : messages.unreadableRows,
        {count: unreadableCount},
      )}
    />
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
});
