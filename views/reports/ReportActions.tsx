import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {spacing} from '../../helpers/metrics';
import type {ReportPlan} from '../../reports/planReport';
import {DeliverySheets} from './DeliverySheets';
import {messages} from './messages';
import {useReportDelivery} from './useReportDelivery';

interface ReportActionsProps {
  projectId: string;
  plan: ReportPlan | null;
}

export const ReportActions: FC<ReportActionsProps> = ({projectId, plan}) => {
  const {formatMessage} = useIntl();
  const delivery = useReportDelivery(projectId);
  const fileCount = plan?.files.length ?? 0;

  if (delivery.progress !== null) {
    const label = formatMessage(messages.makingFiles, {count: fileCount});
    return (
      <View style={styles.progressRow}>
        <View style={styles.progress}>
          <AppText variant="note">{label}</AppText>
          <ProgressBar
            accessibilityLabel={label}
            fraction={delivery.progress}
          />
        </View>
        <Button
          variant="secondary"
          label={formatMessage(messages.cancel)}
          onPress={delivery.cancelJob}
        />
      </View>
    );
  }
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon={Share}
        label={formatMessage(messages.shareOrSave)}
        isDisabled={fileCount === 0 || delivery.isCheckingAccess}
        onPress={() => delivery.setSheet({kind: 'shareOrSave'})}
        style={styles.secondaryButton}
      />
      <Button
        icon={Send}
        label={formatMessage(messages.sendToDistro)}
        isDisabled={fileCount === 0}
        isBusy={delivery.isCheckingAccess}
        onPress={delivery.sendToDistro}
        style={styles.primaryButton}
      />
      <DeliverySheets
        projectId={projectId}
        fileCount={fileCount}
        delivery={delivery}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: spacing.sm},
  secondaryButton: {paddingHorizontal: spacing.lg},
  primaryButton: {flex: 1},
  progressRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  progress: {flex: 1, gap: spacing.sm},
});
