import type {FC, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {messages} from './messages';
import {ProgressBar} from './ProgressBar';

interface LoadingStateProps {
  label?: string;
  /** From 0 to 1; without it a spinner shows. */
  fraction?: number;
  children?: ReactNode;
}

export const LoadingState: FC<LoadingStateProps> = ({
  label,
  fraction,
  children,
}) => {
  const {formatMessage} = useIntl();
  const text = label ?? formatMessage(messages.loading);
  return (
    <View style={styles.container}>
      {fraction === undefined ? (
        <ActivityIndicator
          aria-label={text}
          color={colors.accent}
          size="large"
        />
      ) : (
        <ProgressBar accessibilityLabel={text} fraction={fraction} />
      )}
      <AppText color="textSecondary" isCentered>
        {text}
      </AppText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
