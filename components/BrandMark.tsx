import type {FC} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {colors} from '../helpers/colors';

interface BrandMarkProps {
  size?: number;
}

/** The clapperboard with a circled take. */
export const BrandMark: FC<BrandMarkProps> = ({size = 112}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 112 112">
      <Rect width={112} height={112} rx={28} fill={colors.surface} />
      <G transform="rotate(-12 22 46)">
        <Rect
          x={22}
          y={32}
          width={68}
          height={14}
          rx={3}
          fill={colors.textPrimary}
        />
        <Path
          d="M35 31h9l-7 16h-9zM55 31h9l-7 16h-9zM75 31h9l-7 16h-9z"
          fill={colors.surface}
        />
      </G>
      <Rect
        x={23}
        y={50}
        width={67}
        height={39}
        rx={5}
        fill={colors.textPrimary}
      />
      <Circle
        cx={56.5}
        cy={69.5}
        r={11}
        fill="none"
        stroke={colors.brandRing}
        strokeWidth={5}
      />
    </Svg>
  </View>
);
