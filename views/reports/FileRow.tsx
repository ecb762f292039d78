import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {sizes, spacing} from '../../helpers/metrics';
import type {ReportFile} from '../../reports/planReport';
import {messages} from './messages';

interface FileRowProps {
  file: ReportFile;
  onPreview: () => void;
}

export const FileRow: FC<FileRowProps> = ({
  file: {name, format, takeCount, circledCount},
  onPreview,
}) => {
  const {formatMessage} = useIntl();
  const isPdf = format === 'pdf';
  const content = (
    <>
      <Icon
        glyph={isPdf ? FileText : FileSpreadsheet}
        color={isPdf ? 'accent' : 'textSecondary'}
        size={22}
      />
      <View style={styles.fill}>
        <AppText variant="note">{name}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {formatMessage(messages.fileCounts, {takeCount, circledCount})}
          </AppText>
          {isPdf && (
            <AppText variant="captionStrong" color="accent">
              {formatMessage(messages.preview)}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
  return isPdf ? (
    <Touchable
      aria-label={formatMessage(messages.previewFile, {name})}
      onPress={onPreview}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  details: {flexDirection: 'row', gap: spacing.sm},
  fill: {flex: 1},
});
