import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useAppSelector} from '../../store/hooks';
import {selectProjectRole} from '../../store/rowSelectors';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import type {ReportDelivery} from './useReportDelivery';

interface DeliverySheetsProps {
  projectId: string;
  fileCount: number;
  delivery: ReportDelivery;
}

export const DeliverySheets: FC<DeliverySheetsProps> = ({
  projectId,
  fileCount,
  delivery: {sheet, setSheet, saveFiles, shareFiles},
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const isOwner = useAppSelector(
    state => selectProjectRole(state, projectId) === 'owner',
  );
  const closeSheet = (): void => setSheet(null);

  if (sheet === null) {
    return null;
  }
  if (sheet === 'shareOrSave') {
    return (
      <Sheet
        title={formatMessage(messages.shareTitle, {count: fileCount})}
        onClose={closeSheet}>
        <View>
          <ListRow
            icon={Download}
            title={formatMessage(messages.saveToDevice)}
            subtitle={formatMessage(messages.saveToDeviceDetail)}
            onPress={saveFiles}
          />
          <Divider />
          <ListRow
            icon={Share}
            title={formatMessage(messages.shareWithApp)}
            subtitle={formatMessage(messages.shareWithAppDetail)}
            onPress={shareFiles}
          />
        </View>
      </Sheet>
    );
  }
  if (sheet === 'noRecipients' && isOwner) {
    return (
      <ConfirmSheet
        title={formatMessage(messages.noRecipientsTitle)}
        message={formatMessage(messages.noRecipientsMessage)}
        confirmLabel={formatMessage(messages.addRecipients)}
        onConfirm={() => {
          closeSheet();
          navigation.push('Distribution', {projectId});
        }}
        onClose={closeSheet}
      />
    );
  }
  const [title, message] =
    sheet === 'noRecipients'
      ? [
          messages.noRecipientsParticipantTitle,
          messages.noRecipientsParticipantMessage,
        ]
      : [messages.noMailTitle, messages.noMailMessage];
  return (
    <ConfirmSheet
      title={formatMessage(title)}
      message={formatMessage(message)}
      confirmLabel={formatMessage(messages.shareWithApp)}
      onConfirm={shareFiles}
      onClose={closeSheet}
    />
  );
};
