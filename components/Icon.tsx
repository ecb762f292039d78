import type {LucideIcon} from 'lucide-react-native';
import type {FC} from 'react';
import {View} from 'react-native';
import {colors} from '../helpers/colors';
import type {ColorName} from '../helpers/colors';

export type IconGlyph = LucideIcon;

interface IconProps {
  /** The default export of `lucide-react-native/icons/<name>`. */
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon: FC<IconProps> = ({
  glyph: Glyph,
  color = 'textSecondary',
  size = 20,
}) => (
  <View aria-hidden>
    <Glyph color={colors[color]} size={size} />
  </View>
);
