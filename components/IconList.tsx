import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../helpers/colors';
import {spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';

interface IconListProps {
  items: readonly {icon: IconGlyph; text: string}[];
  iconColor?: ColorName;
}

export const IconList: FC<IconListProps> = ({items, iconColor = 'accent'}) => (
  <View style={styles.list}>
    {items.map(({icon, text}) => (
      <View key={text} style={styles.item}>
        <Icon glyph={icon} color={iconColor} />
        <AppText style={styles.text}>{text}</AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: 10},
  item: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1},
});
