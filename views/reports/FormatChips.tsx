import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {getAvailableFormats, isPostFormat} from '../../domain/reportOptions';
import type {ReportFormat, ReportType} from '../../domain/reportOptions';
import {spacing} from '../../helpers/metrics';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  reportFormatsChanged,
  selectReportFormats,
} from '../../store/preferences';
import {messages} from './messages';

interface FormatChipsProps {
  type: ReportType;
}

export const FormatChips: FC<FormatChipsProps> = ({type}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const formats = useAppSelector(selectReportFormats);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const availableFormats = getAvailableFormats(type);
  const postFormatCount = formats.filter(isPostFormat).length;
  const toggleFormat = (format: ReportFormat): void => {
    dispatch(reportFormatsChanged(xor(formats, [format])));
  };
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.label}>
        {formatMessage(messages.format)}
      </AppText>
      <View style={styles.chips}>
        {availableFormats
          .filter(format => !isPostFormat(format))
          .map(format => (
            <Chip
              key={format}
              label={formatMessage(messages[format])}
              icon={formats.includes(format) ? Check : undefined}
              isSelected={formats.includes(format)}
              onPress={() => toggleFormat(format)}
            />
          ))}
        {availableFormats.some(isPostFormat) && (
          <Chip
            label={formatMessage(
              postFormatCount > 0 ? messages.forPostCount : messages.forPost,
              {count: postFormatCount},
            )}
            trailingIcon={ChevronDown}
            isSelected={postFormatCount > 0 || undefined}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {isSheetOpen && (
        <OptionSheet<ReportFormat>
          title={formatMessage(messages.forPost)}
          action={{label: formatMessage(messages.done), onPress: closeSheet}}
          options={[
            {
              value: 'zoeLog',
              label: formatMessage(messages.zoeLog),
              detail: formatMessage(messages.zoeLogDetail),
            },
            {
              value: 'ves',
              label: formatMessage(messages.ves),
              detail: formatMessage(messages.vesDetail),
            },
          ]}
          selected={formats}
          onSelect={toggleFormat}
          onClose={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {flexGrow: 1},
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: spacing.sm,
  },
});
