import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CardSlice} from '../../components/CardSlice';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {joinParts} from '../../domain/joinParts';
import type {LensValues} from '../../domain/library';
import {
  formatFocalRange,
  formatLensName,
  formatSerial,
} from '../../domain/takeLabels';
import {spacing} from '../../helpers/metrics';
import {messages} from './messages';

interface LensRowProps {
  lens: LensValues;
  isFirst: boolean;
  isLast: boolean;
  /** Leaves out the focal length, which the row above already shows. */
  isContinuation?: boolean;
  onPress?: () => void;
}

export const LensRow: FC<LensRowProps> = ({
  lens,
  isFirst,
  isLast,
  isContinuation = false,
  onPress,
}) => {
  const {formatMessage} = useIntl();
  const focalLength = (
    <View style={styles.focalLength}>
      {!isContinuation && (
        <>
          <AppText variant="heading" isTabular>
            {formatFocalRange(lens)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatMessage(messages.millimetres)}
          </AppText>
        </>
      )}
    </View>
  );
  return (
    <CardSlice isFirst={isFirst} isLast={isLast} style={styles.row}>
      {!isFirst && (
        <View style={isContinuation && styles.indented}>
          <Divider />
        </View>
      )}
      <ListRow
        leading={focalLength}
        title={lens.setName}
        subtitle={joinParts(
          formatSerial(lens.serial) || formatMessage(messages.noSerial),
          lens.make,
        )}
        accessibilityLabel={[formatLensName(lens), lens.make]
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
      />
    </CardSlice>
  );
};

const FOCAL_COLUMN_WIDTH = 68;

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg},
  focalLength: {minWidth: FOCAL_COLUMN_WIDTH},
  indented: {marginLeft: FOCAL_COLUMN_WIDTH + spacing.md},
});
