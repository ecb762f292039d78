import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import {selectProjects} from '../../store/rowSelectors';
import {selectUnsyncedRecordIds} from '../../store/syncStatus';
import {GuideLink} from '../shell/GuideLink';
import {useNavigation} from '../shell/useNavigation';
import {messages} from './messages';
import {RefusedChanges} from './RefusedChanges';
import {SyncActionButton} from './SyncActionButton';
import {SyncSummary} from './SyncSummary';
import {useSyncDescription} from './useSyncDescription';

export const SyncSettings: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const description = useSyncDescription();
  const projects = useAppSelector(selectProjects);
  const hasUnsyncedTakes = useAppSelector(selectUnsyncedRecordIds).length > 0;

  return (
    <Section title={formatMessage(messages.title)}>
      <ListCard>
        <View style={styles.status}>
          <SyncSummary description={description} />
          {description.phase === 'refused' &&
            projects.map(project => (
              <RefusedChanges key={project.id} project={project} />
            ))}
          <SyncActionButton phase={description.phase} />
          <GuideLink
            pageId="offline"
            label={formatMessage(messages.offlineGuide)}
          />
        </View>
        {hasUnsyncedTakes && (
          <ListRow
            icon={FileWarning}
            title={formatMessage(messages.unsyncedTakes)}
            subtitle={formatMessage(messages.unsyncedHint)}
            subtitleColor="accent"
            onPress={() => navigation.push('UnsyncedTakes', {})}
          />
        )}
      </ListCard>
    </Section>
  );
};

const styles = StyleSheet.create({
  status: {gap: spacing.xs, paddingBottom: spacing.xs},
});
