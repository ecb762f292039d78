import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {OptionTile} from '../../components/OptionTile';
import {TileGrid} from '../../components/TileGrid';
import type {LensSet} from '../../domain/library';
import type {Lens} from '../../domain/rows';
import {
  formatFocalLength,
  formatFocalRange,
  formatLensName,
  formatSerial,
} from '../../domain/takeLabels';
import {spacing} from '../../helpers/metrics';
import {messages} from './messages';
import {useIsNarrowLayout} from './useIsNarrowLayout';

interface LensSetTilesProps {
  lensSet: LensSet;
  /** False on the later parts of a set that the list has split. */
  hasHeading: boolean;
  selectedId: string | null;
  onSelect: (lens: Lens) => void;
}

export const LensSetTiles: FC<LensSetTilesProps> = ({
  lensSet: {name, makes, lenses},
  hasHeading,
  selectedId,
  onSelect,
}) => {
  const {formatMessage} = useIntl();
  const isNarrow = useIsNarrowLayout();
  // Without a serial, only the make tells two lenses of a mixed set apart.
  const getDetail = (lens: Lens): string =>
    formatSerial(lens.serial) ||
    (makes.length > 1 && lens.make) ||
    formatMessage(messages.noSerial);
  return (
    <View style={[styles.set, !hasHeading && styles.continuation]}>
      {hasHeading && (
        <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
          {name}
          <AppText variant="caption" color="textSecondary">
            {`  ${makes.join(', ')}`}
          </AppText>
        </AppText>
      )}
      <TileGrid columnCount={isNarrow ? 2 : 3}>
        {lenses.map(lens => (
          <OptionTile
            key={lens.id}
            label={
              lens.focalMaxMm === null
                ? formatFocalLength(lens)
                : formatFocalRange(lens)
            }
            detail={getDetail(lens)}
            accessibilityLabel={formatLensName(lens)}
            isSelected={lens.id === selectedId}
            onPress={() => onSelect(lens)}
          />
        ))}
      </TileGrid>
    </View>
  );
};

const styles = StyleSheet.create({
  set: {gap: spacing.sm, paddingBottom: spacing.lg},
  continuation: {marginTop: -10},
});
