import List from 'lucide-react-native/icons/list';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import type {LogContext} from '../../domain/logPosition';
import type {Take} from '../../domain/rows';
import {findDuplicateTake} from '../../domain/takeIndex';
import {spacing} from '../../helpers/metrics';
import {GuideLink} from '../shell/GuideLink';
import {useNavigation} from '../shell/useNavigation';
import {TakeRow} from '../take-list/TakeRow';
import {messages} from './messages';

const RECENT_TAKE_COUNT = 10;

interface RecentTakesProps {
  context: LogContext;
  cameraLetter: string;
  /** The takes of the camera on the current day, oldest first. */
  takes: Take[];
  /** Must be stable, so that a new take does not re-render the other rows. */
  onNotePress?: (takeId: string) => void;
}

export const RecentTakes: FC<RecentTakesProps> = ({
  context,
  cameraLetter,
  takes,
  onNotePress,
}) => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const projectId = context.project.id;

  return (
    <>
      <Card style={styles.card}>
        {takes.length === 0 && (
          <AppText color="textSecondary" isCentered style={styles.empty}>
            {formatMessage(messages.noTakes, {letter: cameraLetter})}
          </AppText>
        )}
        {takes
          .slice(-RECENT_TAKE_COUNT)
          .reverse()
          .map((take, index) => (
            <TakeRow
              key={take.id}
              projectId={projectId}
              take={take}
              isFirst={index === 0}
              isRepeated={
                findDuplicateTake(context.takesByDay, context.cameras, take) !==
                undefined
              }
              onNotePress={index === 0 ? onNotePress : undefined}
            />
          ))}
      </Card>
      <View style={styles.links}>
        <Button
          label={formatMessage(messages.allTakes)}
          icon={List}
          variant="text"
          onPress={() => navigation.push('Takes', {projectId})}
        />
        <GuideLink pageId="logging" label={formatMessage(messages.guide)} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  empty: {padding: spacing.xl},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
