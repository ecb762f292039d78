import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {Take} from '../../domain/rows';
import {colors} from '../../helpers/colors';
import {radii} from '../../helpers/metrics';

const RING_SIZE = 34;

interface TakeRingProps {
  takeNumber: Take['takeNumber'];
  isCircled: boolean;
  /** The ring's colour while it is not circled. */
  idleColor?: 'border' | 'textSecondary';
}

export const TakeRing: FC<TakeRingProps> = ({
  takeNumber,
  isCircled,
  idleColor = 'border',
}) => (
  <View
    style={[
      styles.ring,
      isCircled ? styles.circled : {borderColor: colors[idleColor]},
    ]}>
    <AppText
      variant="bodyStrong"
      color={isCircled ? 'accent' : 'textPrimary'}
      isTabular>
      {takeNumber ?? '–'}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: RING_SIZE,
    minHeight: RING_SIZE,
    paddingHorizontal: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  circled: {borderWidth: 2.5, borderColor: colors.accent},
});
