import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/ListCard';
import {Section} from '../../components/Section';
import {MAX_ATTACHMENT_COUNT} from '../../domain/attachmentLimits';
import type {ReportPlan} from '../../reports/planReport';
import {useNavigation} from '../shell/useNavigation';
import {FileListMessage} from './FileListMessage';
import {FileRow} from './FileRow';
import {messages} from './messages';

/** A whole series has thousands of files. */
const FILES_PER_PAGE = 20;

interface FileListProps {
  projectId: string;
  plan: ReportPlan;
  onClearFilters: () => void;
}

export const FileList: FC<FileListProps> = ({
  projectId,
  plan: {files, archiveName, clipCount, takeCount},
  onClearFilters,
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(FILES_PER_PAGE);
  const remainingCount = files.length - visibleCount;

  if (clipCount === 0) {
    return (
      <FileListMessage
        title={formatMessage(messages.noMatchTitle)}
        message={formatMessage(messages.noMatchMessage)}
        action={{
          label: formatMessage(messages.showAllTakes),
          onPress: onClearFilters,
        }}
      />
    );
  }
  if (files.length === 0) {
    return (
      <FileListMessage
        title={formatMessage(messages.noFormatTitle)}
        message={formatMessage(messages.noFormatMessage)}
      />
    );
  }
  return (
    <Section
      title={formatMessage(messages.fileSummary, {
        fileCount: files.length,
        takeCount,
      })}>
      {files.length > MAX_ATTACHMENT_COUNT && (
        <AppText variant="caption" color="textSecondary">
          {formatMessage(messages.sentAsArchive, {
            maxCount: MAX_ATTACHMENT_COUNT,
            name: archiveName,
          })}
        </AppText>
      )}
      <ListCard>
        {files.slice(0, visibleCount).map(file => (
          <FileRow
            key={file.name}
            file={file}
            onPreview={() =>
              navigation.push('ReportPreview', {projectId, fileName: file.name})
            }
          />
        ))}
      </ListCard>
      {remainingCount > 0 && (
        <Button
          variant="text"
          label={formatMessage(messages.showMoreFiles, {
            count: Math.min(remainingCount, FILES_PER_PAGE),
            remainingCount,
          })}
          onPress={() => setVisibleCount(visibleCount + FILES_PER_PAGE)}
        />
      )}
    </Section>
  );
};
