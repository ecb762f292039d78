import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import {colors} from '../helpers/colors';
import type {IconGlyph} from './Icon';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export const SwitchRow: FC<SwitchRowProps> = ({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}) => (
  <ListRow
    {...rowProps}
    trailing={
      <View style={styles.control}>
        <Switch
          aria-label={rowProps.title}
          aria-checked={isOn}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          width={50}
          height={30}
          thumbSize={26}
          onColor={colors.accent}
          offColor={colors.border}
          disabledColor={isOn ? colors.accentSurface : colors.surfaceRaised}
          thumbColor={colors.textPrimary}
        />
      </View>
    }
  />
);

const styles = StyleSheet.create({control: {paddingVertical: 7}});
