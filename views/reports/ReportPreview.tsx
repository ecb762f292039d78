import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {spacing} from '../../helpers/metrics';
import type {RouteParams} from '../../services/RouteParams';
import {useAppSelector, useServices} from '../../store/hooks';
import {selectProject} from '../../store/rowSelectors';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import {MissingReport} from './MissingReport';
import {usePreviewFile} from './usePreviewFile';

export const ReportPreview: FC<RouteParams['ReportPreview']> = ({
  projectId,
  fileName,
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const {PdfView} = useServices().pdfViewer;
  const hasProject = useAppSelector(
    state => selectProject(state, projectId) !== undefined,
  );
  const {preview, retry, reportFailure} = usePreviewFile(projectId, fileName);

  if (!hasProject || preview.status === 'missing') {
    return <MissingReport />;
  }
  if (preview.status === 'ready') {
    return (
      <View style={styles.fill}>
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.fileName}>
          {fileName}
        </AppText>
        <View style={styles.fill}>
          <PdfView file={preview.file} onError={reportFailure} />
        </View>
      </View>
    );
  }
  return (
    <Screen>
      {preview.status === 'rendering' ? (
        <LoadingState
          label={formatMessage(messages.makingPreview)}
          fraction={preview.fraction}>
          <Button
            variant="secondary"
            label={formatMessage(messages.cancel)}
            onPress={navigation.close}
          />
        </LoadingState>
      ) : (
        <EmptyState
          icon={FileWarning}
          title={formatMessage(messages.previewFailedTitle)}
          message={formatMessage(messages.previewFailedMessage)}>
          <Button label={formatMessage(messages.retry)} onPress={retry} />
        </EmptyState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  fileName: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
