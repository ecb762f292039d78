import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';

const TONES = {
  info: {color: 'textSecondary', glyph: Info},
  success: {color: 'success', glyph: CircleCheck},
  error: {color: 'danger', glyph: CircleAlert},
} as const;

export interface NoticeBannerProps {
  message: string;
  tone: keyof typeof TONES;
  action?: {label: string; onPress: () => void};
  /** Called when the action is pressed, so that the action runs once. */
  onDismiss: () => void;
}

/** A transient notice. Needs no provider; its host applies the top inset. */
export const NoticeBanner: FC<NoticeBannerProps> = ({
  message,
  tone,
  action,
  onDismiss,
}) => (
  <View style={styles.column}>
    <View role="alert" style={styles.banner}>
      <Icon {...TONES[tone]} />
      <AppText variant="note" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          label={action.label}
          variant="text"
          size="inline"
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    padding: spacing.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  message: {flex: 1, paddingVertical: spacing.md},
});
