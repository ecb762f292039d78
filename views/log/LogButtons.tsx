import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import type {LogPosition} from '../../domain/logPosition';
import {colors} from '../../helpers/colors';
import {radii, sizes, spacing} from '../../helpers/metrics';
import {typography} from '../../helpers/typography';
import {describeNextTake, preventCameraBreaks} from './describeNextTake';
import {messages} from './messages';
import type {Slating} from './useSlating';

const STEPS = [
  {step: 'scene', label: messages.newScene},
  {step: 'setup', label: messages.newSetup},
] as const;

interface LogButtonsProps {
  position: LogPosition;
  slating: Slating;
  isDisabled: boolean;
}

export const LogButtons: FC<LogButtonsProps> = ({
  position,
  slating,
  isDisabled,
}) => {
  const {formatMessage} = useIntl();
  const {title, detail} = describeNextTake(position);
  return (
    <View style={styles.row}>
      {STEPS.map(({step, label}) => (
        <Touchable
          key={step}
          aria-label={formatMessage(label)}
          isDisabled={isDisabled}
          onPress={() => slating.requestStep(step)}
          style={[styles.button, styles.step]}>
          <AppText variant="bodyStrong" isCentered style={styles.stepLabel}>
            {formatMessage(label).replace(' ', '\n')}
          </AppText>
        </Touchable>
      ))}
      <Touchable
        aria-label={isDisabled ? title : `${title}, ${detail}`}
        isDisabled={isDisabled}
        onPress={() => slating.logNextTakes('rolling')}
        style={[styles.button, styles.nextTake, isDisabled && styles.disabled]}>
        <AppText
          variant="subtitle"
          color={isDisabled ? 'textSecondary' : 'onAccent'}
          isCentered
          style={styles.title}>
          {title}
        </AppText>
        {!isDisabled && (
          <AppText
            variant="caption"
            color="onAccent"
            isCentered
            isTabular
            numberOfLines={2}
            style={styles.detail}>
            {preventCameraBreaks(detail)}
          </AppText>
        )}
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {
    justifyContent: 'center',
    minHeight: sizes.logButton,
    padding: spacing.xs,
    borderRadius: radii.button,
  },
  step: {flex: 1, backgroundColor: colors.surfaceRaised},
  stepLabel: {lineHeight: 18},
  nextTake: {flex: 2.15, backgroundColor: colors.accent},
  disabled: {backgroundColor: colors.surfaceRaised},
  title: {fontSize: 19, lineHeight: 24, letterSpacing: 0},
  detail: {fontFamily: typography.row.fontFamily, lineHeight: 16},
});
