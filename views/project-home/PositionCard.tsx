import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {getCameraColor} from '../../helpers/colors';
import {spacing} from '../../helpers/metrics';
import type {Message} from '../../i18n/createMessages';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectCurrentPosition} from '../../store/logSelectors';
import {selectCanWrite, selectTakeLoadProgress} from '../../store/rowSelectors';
import {openProject} from '../../store/sessionThunks';
import {useAction} from '../shell/useAction';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {messages} from './messages';

interface FigureProps {
  title: Message;
  value: string | null;
  color?: string;
}

const Figure: FC<FigureProps> = ({title, value, color}) => {
  const {formatMessage} = useIntl();
  const label = formatMessage(title);
  return (
    <View
      accessible
      role="group"
      aria-label={formatMessage(
        value === null ? messages.positionNotSet : messages.position,
        {label, value},
      )}
      style={styles.figure}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText
        variant="figure"
        color={value === null ? 'textSecondary' : 'textPrimary'}
        style={color !== undefined && {color}}>
        {value ?? formatMessage(messages.notSet)}
      </AppText>
    </View>
  );
};

interface PositionCardProps {
  projectId: string;
}

/** The current day, camera, roll and slate, with the way to Log. */
export const PositionCard: FC<PositionCardProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const runAction = useAction();
  const {day, camera, roll, slateLabel} = useVisibleSelector(state =>
    selectCurrentPosition(state, projectId),
  );
  const canWrite = useAppSelector(state => selectCanWrite(state, projectId));
  const hasTakes = useVisibleSelector(
    state => selectTakeLoadProgress(state, projectId).totalCount > 0,
  );
  const writerAction = hasTakes
    ? messages.continueLogging
    : messages.startLogging;

  const openLog = async (): Promise<void> => {
    // An invite or a restore may have opened another project since this screen was pushed.
    await dispatch(openProject(projectId));
    navigation.selectTab('Log');
  };

  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <Figure title={messages.day} value={day && String(day.dayNumber)} />
        <Figure
          title={messages.camera}
          value={camera && camera.letter}
          color={camera ? getCameraColor(camera.letter) : undefined}
        />
        <Figure title={messages.roll} value={roll && roll.code} />
        <Figure title={messages.slate} value={slateLabel} />
      </View>
      <Button
        label={formatMessage(canWrite ? writerAction : messages.viewLog)}
        icon={Clapperboard}
        onPress={() => runAction(openLog)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 14},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  figure: {maxWidth: '100%'},
});
