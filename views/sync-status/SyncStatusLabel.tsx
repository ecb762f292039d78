import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {spacing} from '../../helpers/metrics';
import {useSyncDescription} from './useSyncDescription';

interface SyncStatusLabelProps {
  /** Defaults to all projects. */
  projectId?: string;
}

export const SyncStatusLabel: FC<SyncStatusLabelProps> = ({projectId}) => {
  const {glyph, color, label} = useSyncDescription(projectId);
  return (
    <View style={styles.row}>
      <Icon glyph={glyph} color={color} size={16} />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
  },
  label: {flexShrink: 1},
});
