import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {MAX_MAIL_BYTE_COUNT} from '../../domain/attachmentLimits';
import {useAppSelector} from '../../store/hooks';
import {selectProjectRole} from '../../store/rowSelectors';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import type {ReportDelivery} from './useReportDelivery';

const BYTES_PER_MEGABYTE = 1_000_000;

interface DeliverySheetsProps {
  projectId: string;
  fileCount: number;
  delivery: ReportDelivery;
}

export const DeliverySheets: FC<DeliverySheetsProps> = ({
  projectId,
  fileCount,
  delivery: {sheet, setSheet, saveFiles, saveArchive, shareFiles},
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
  if (sheet.kind === 'shareOrSave') {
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
          {fileCount > 1 && (
            <>
              <ListRow
                icon={FileArchive}
                title={formatMessage(messages.saveArchive)}
                subtitle={formatMessage(messages.saveToDeviceDetail)}
                onPress={saveArchive}
              />
              <Divider />
            </>
          )}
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
  if (sheet.kind === 'tooLargeForMail') {
    return (
      <ConfirmSheet
        title={formatMessage(messages.tooLargeTitle)}
        message={formatMessage(messages.tooLargeMessage, {
          size: Math.ceil(sheet.byteCount / BYTES_PER_MEGABYTE),
          maxSize: MAX_MAIL_BYTE_COUNT / BYTES_PER_MEGABYTE,
        })}
        confirmLabel={formatMessage(messages.shareWithApp)}
        alternative={{
          label: formatMessage(messages.mailAnyway),
          onPress: sheet.onMail,
        }}
        onConfirm={sheet.onShare}
        onClose={closeSheet}
      />
    );
  }
  if (sheet.kind === 'noMailAccount') {
    return (
      <ConfirmSheet
        title={formatMessage(messages.noMailTitle)}
        message={formatMessage(messages.noMailMessage)}
        confirmLabel={formatMessage(messages.shareWithApp)}
        onConfirm={sheet.onShare}
        onClose={closeSheet}
      />
    );
  }
  if (isOwner) {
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
  return (
    <ConfirmSheet
      title={formatMessage(messages.noRecipientsParticipantTitle)}
      message={formatMessage(messages.noRecipientsParticipantMessage)}
      confirmLabel={formatMessage(messages.shareWithApp)}
      onConfirm={shareFiles}
      onClose={closeSheet}
    />
  );
};
