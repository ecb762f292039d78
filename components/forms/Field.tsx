import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {AppText} from '../AppText';

interface FieldProps {
  label?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, hint and error around one control. */
export const Field: FC<FieldProps> = ({
  label,
  hint,
  error,
  style,
  children,
}) => (
  <View style={[styles.field, style]}>
    {label ? (
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
    ) : null}
    {children}
    {error ? (
      <AppText role="alert" variant="caption" color="danger">
        {error}
      </AppText>
    ) : null}
    {hint && !error ? (
      <AppText variant="caption" color="textSecondary">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({field: {gap: 6}});
