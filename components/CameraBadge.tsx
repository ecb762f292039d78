import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {getCameraColor} from '../helpers/colors';
import {AppText} from './AppText';
import {messages} from './messages';

interface CameraBadgeProps {
  letter: string;
  size?: number;
}

export const CameraBadge: FC<CameraBadgeProps> = ({letter, size = 24}) => {
  const {formatMessage} = useIntl();
  return (
    <View
      role="img"
      aria-label={formatMessage(messages.camera, {letter})}
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: getCameraColor(letter),
        },
      ]}>
      <AppText
        variant="figure"
        color="background"
        allowFontScaling={false}
        style={{fontSize: size * 0.56, lineHeight: size}}>
        {letter}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {alignItems: 'center', justifyContent: 'center'},
});
