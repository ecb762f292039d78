import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../helpers/metrics';
import {AppText} from './AppText';

interface SectionProps {
  title: string;
  /** A caption under the content. */
  hint?: string;
  children: ReactNode;
}

export const Section: FC<SectionProps> = ({title, hint, children}) => (
  <View style={styles.section}>
    <AppText role="heading" variant="label" color="textSecondary">
      {title}
    </AppText>
    {children}
    {hint ? (
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: spacing.sm, paddingTop: spacing.xs},
});
