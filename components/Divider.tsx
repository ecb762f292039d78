import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';

export const Divider: FC = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: {height: 1, backgroundColor: colors.surfaceRaised},
});
