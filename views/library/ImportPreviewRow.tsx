import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardSlice} from '../../components/CardSlice';
import {colors} from '../../helpers/colors';
import {spacing} from '../../helpers/metrics';
import type {PreviewItem} from './importPreview';
import {LensRow} from './LensRow';
import {messages} from './messages';

interface ImportPreviewRowProps {
  item: PreviewItem;
}

export const ImportPreviewRow: FC<ImportPreviewRowProps> = ({item}) => {
  const {formatMessage} = useIntl();
  switch (item.type) {
    case 'heading':
      return (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.heading}>
          {formatMessage(messages[item.messageKey], {count: item.count})}
        </AppText>
      );
    case 'error':
      return (
        <CardSlice
          isFirst={item.isFirst}
          isLast={item.isLast}
          style={styles.error}>
          <AppText variant="note" color="danger">
            {formatMessage(messages.rowError, {
              rowNumber: item.error.rowNumber,
              reason: formatMessage(messages[item.error.reason]),
            })}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {item.error.rowText}
          </AppText>
        </CardSlice>
      );
    case 'lens':
      return <LensRow {...item} />;
  }
};

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  error: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: colors.dangerSurface,
  },
});
