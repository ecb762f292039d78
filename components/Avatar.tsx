import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {radii} from '../helpers/metrics';
import {AppText} from './AppText';

interface AvatarProps {
  email: string;
}

export const Avatar: FC<AvatarProps> = ({email}) => (
  <View aria-hidden style={styles.avatar}>
    <AppText variant="bodyStrong" allowFontScaling={false}>
      {email.slice(0, 2).replace('@', '').toUpperCase()}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
