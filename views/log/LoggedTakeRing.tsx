import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../components/Touchable';
import type {Take, UnstampedRow} from '../../domain/rows';
import {sizes, spacing} from '../../helpers/metrics';
import {useAppDispatch, useAppSelector, useServices} from '../../store/hooks';
import {selectTake} from '../../store/rowSelectors';
import {setTakesCircled} from '../../store/takeThunks';
import {useAction} from '../shell/useAction';
import {TakeRing} from '../take-list/TakeRing';
import {messages} from './messages';

interface LoggedTakeRingProps {
  take: UnstampedRow<Take>;
  /** The takes of every camera that were logged with `take`, itself included. */
  takeIds: string[];
}

/** Circles the take that was just logged, on every camera that rolled. */
export const LoggedTakeRing: FC<LoggedTakeRingProps> = ({
  take: {projectId, takeNumber},
  takeIds,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const runAction = useAction();
  const isCircled = useAppSelector(state =>
    takeIds.every(id => selectTake(state, projectId, id)?.circled),
  );

  const toggleCircle = async (): Promise<void> => {
    await dispatch(setTakesCircled(projectId, takeIds, !isCircled));
    haptics.playFeedback('selection');
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isCircled}
      aria-label={formatMessage(messages.circleLoggedTake)}
      onPress={() => runAction(toggleCircle)}
      style={styles.button}>
      <TakeRing
        takeNumber={takeNumber}
        isCircled={isCircled}
        idleColor="textSecondary"
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
