import type {FC} from 'react';
import {useWindowDimensions} from 'react-native';
import {OptionTile} from '../../components/OptionTile';
import {TileGrid} from '../../components/TileGrid';

/** Above this text size a preset such as `1/100 s` needs a wider tile. */
const LARGE_FONT_SCALE = 1.15;

interface PresetGridProps {
  presets: string[];
  selected: string;
  columnCount?: number;
  onSelect: (preset: string) => void;
}

export const PresetGrid: FC<PresetGridProps> = ({
  presets,
  selected,
  columnCount = 4,
  onSelect,
}) => {
  const {fontScale} = useWindowDimensions();
  return (
    <TileGrid columnCount={columnCount - Number(fontScale > LARGE_FONT_SCALE)}>
      {presets.map(preset => (
        <OptionTile
          key={preset}
          label={preset}
          isSelected={preset === selected}
          onPress={() => onSelect(preset)}
        />
      ))}
    </TileGrid>
  );
};
