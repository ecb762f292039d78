import Users from 'lucide-react-native/icons/users';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import type {Project} from '../../domain/rows';
import {spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentPosition} from '../../store/logSelectors';
import {
  selectProjectRole,
  selectTakeLoadProgress,
} from '../../store/rowSelectors';
import {ProjectLogo} from '../project-parts/ProjectLogo';
import {useLogoUri} from '../project-parts/useLogoUri';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {SyncStatusLabel} from '../sync-status/SyncStatusLabel';
import {messages} from './messages';

interface ProjectCardProps {
  project: Project;
  onPress: () => void;
}

export const ProjectCard: FC<ProjectCardProps> = ({
  project: {id, name, company, logoKey, isShared},
  onPress,
}) => {
  const {formatMessage} = useIntl();
  const logoUri = useLogoUri(id, logoKey);
  const role = useAppSelector(state => selectProjectRole(state, id));
  const dayNumber = useVisibleSelector(
    state => selectCurrentPosition(state, id).day?.dayNumber,
  );
  const takeCount = useVisibleSelector(
    state => selectTakeLoadProgress(state, id).totalCount,
  );

  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.identity}>
          <ProjectLogo projectId={id} name={name} uri={logoUri} />
          <View style={styles.names}>
            <AppText variant="heading">{name}</AppText>
            {company !== null && (
              <AppText variant="caption" color="textSecondary">
                {company}
              </AppText>
            )}
          </View>
          {(isShared || role !== 'owner') && (
            <Tag
              icon={Users}
              label={formatMessage(
                role === 'reader' ? messages.readOnly : messages.shared,
              )}
            />
          )}
        </View>
        <View style={styles.status}>
          <AppText variant="caption" color="textSecondary">
            {formatMessage(
              dayNumber === undefined
                ? messages.summaryWithoutDay
                : messages.summary,
              {dayNumber, takeCount},
            )}
          </AppText>
          <SyncStatusLabel projectId={id} />
        </View>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
