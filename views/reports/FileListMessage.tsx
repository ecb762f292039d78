import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {spacing} from '../../helpers/metrics';

interface FileListMessageProps {
  title: string;
  message: string;
  action?: {label: string; onPress: () => void};
}

/** Stands in for the file list, leaving the filters above it in view. */
export const FileListMessage: FC<FileListMessageProps> = ({
  title,
  message,
  action,
}) => (
  <Card style={styles.card}>
    <AppText role="heading" variant="heading" isCentered>
      {title}
    </AppText>
    <AppText color="textSecondary" isCentered>
      {message}
    </AppText>
    {action && <Button variant="text" size="compact" {...action} />}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.xl},
});
