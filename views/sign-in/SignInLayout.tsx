import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Hero} from '../../components/Hero';
import {Screen} from '../../components/Screen';
import {spacing} from '../../helpers/metrics';

interface SignInLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export const SignInLayout: FC<SignInLayoutProps> = ({
  title,
  message,
  footer,
  children,
}) => (
  <Screen footer={footer}>
    <View style={styles.content}>
      <Hero title={title} message={message} />
      <View style={styles.fields}>{children}</View>
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center', gap: spacing.xxl},
  fields: {gap: spacing.md},
});
