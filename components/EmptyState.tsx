import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {radii, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {BrandMark} from './BrandMark';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';

interface EmptyStateProps {
  /** Defaults to the brand mark. */
  icon?: IconGlyph;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

/** An empty, failed or locked state, centred in the remaining space. */
export const EmptyState: FC<EmptyStateProps> = ({
  icon,
  title,
  message,
  children,
}) => (
  <View style={styles.container}>
    {icon ? (
      <View style={styles.iconTile}>
        <Icon glyph={icon} color="accent" size={34} />
      </View>
    ) : (
      <BrandMark />
    )}
    <View style={styles.group}>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
    {children ? <View style={styles.group}>{children}</View> : null}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  group: {width: '100%', maxWidth: 360, gap: spacing.md},
});
