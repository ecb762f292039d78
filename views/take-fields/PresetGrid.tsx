import type {FC} from 'react';
import {OptionTile} from '../../components/OptionTile';
import {TileGrid} from '../../components/TileGrid';
import {useIsNarrowLayout} from './useIsNarrowLayout';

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
  const isNarrow = useIsNarrowLayout();
  return (
    <TileGrid columnCount={isNarrow ? columnCount - 1 : columnCount}>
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
