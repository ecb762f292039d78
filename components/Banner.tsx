import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';
import {Touchable} from './Touchable';

const TONES = {
  info: {background: 'surfaceRaised', foreground: 'textSecondary', glyph: Info},
  warning: {
    background: 'accentSurface',
    foreground: 'accent',
    glyph: TriangleAlert,
  },
  error: {
    background: 'dangerSurface',
    foreground: 'danger',
    glyph: CircleAlert,
  },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconGlyph;
  action?: {label: string; onPress: () => void};
}

/** A message inside a screen, for as long as its condition lasts. */
export const Banner: FC<BannerProps> = ({
  message,
  tone = 'info',
  icon,
  action,
}) => {
  const {background, foreground, glyph} = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: colors[background]}]}>
      <Icon glyph={icon ?? glyph} color={foreground} size={18} />
      <AppText variant="note" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="control"
            color={tone === 'info' ? 'accent' : foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.tile,
  },
  message: {flex: 1, paddingVertical: 10},
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
  },
});
