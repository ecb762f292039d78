import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {BrandMark} from './BrandMark';

interface HeroProps {
  title: string;
  message?: string;
}

/** The brand mark over a large title, on screens outside the tabs. */
export const Hero: FC<HeroProps> = ({title, message}) => (
  <View style={styles.hero}>
    <BrandMark size={64} />
    <AppText role="heading" variant="title">
      {title}
    </AppText>
    {message ? <AppText color="textSecondary">{message}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  hero: {gap: spacing.md, paddingBottom: spacing.xs},
});
