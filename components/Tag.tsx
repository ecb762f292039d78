import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import type {ColorName} from '../helpers/colors';
import {radii, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';

const TONES = {
  neutral: {background: 'surfaceRaised', foreground: 'textSecondary'},
  accent: {background: 'accentSurface', foreground: 'accent'},
  solid: {background: 'accent', foreground: 'onAccent'},
  danger: {background: 'dangerSurface', foreground: 'danger'},
} as const satisfies Record<
  string,
  {background: ColorName; foreground: ColorName}
>;

interface TagProps {
  label: string;
  icon?: IconGlyph;
  tone?: keyof typeof TONES;
}

export const Tag: FC<TagProps> = ({label, icon, tone = 'neutral'}) => {
  const {background, foreground} = TONES[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon && <Icon glyph={icon} color={foreground} size={12} />}
      <AppText variant="tag" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
});
