import uniq from 'lodash/uniq';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Touchable} from '../../components/Touchable';
import type {Take} from '../../domain/rows';
import {spacing} from '../../helpers/metrics';
import {useAppSelector, useAppStore, useServices} from '../../store/hooks';
import {selectCanWrite} from '../../store/rowSelectors';
import {
  selectCameraLetter,
  selectOtherCameraTakes,
} from '../../store/takeSelectors';
import {setTakesCircled} from '../../store/takeThunks';
import {useAction} from '../shell/useAction';
import {messages} from './messages';
import {TakeRing} from './TakeRing';

interface CircleButtonProps {
  take: Take;
  takeLabel: string;
}

/** The take number in its ring. A tap circles, then offers the other cameras. */
export const CircleButton: FC<CircleButtonProps> = ({take, takeLabel}) => {
  const {formatMessage} = useIntl();
  const {haptics, notices} = useServices();
  const store = useAppStore();
  const runAction = useAction();
  const canWrite = useAppSelector(state =>
    selectCanWrite(state, take.projectId),
  );
  const circled = !take.circled;

  const circleTakes = (takes: Take[]): Promise<boolean> =>
    runAction(async () => {
      const takeIds = takes.map(({id}) => id);
      await store.dispatch(setTakesCircled(take.projectId, takeIds, circled));
      haptics.playFeedback('selection');
    });

  const offerOtherCameras = (): void => {
    const state = store.getState();
    const otherTakes = selectOtherCameraTakes(state, take).filter(
      other => other.circled !== circled,
    );
    if (otherTakes.length === 0) {
      return;
    }
    const letters = uniq(
      otherTakes.map(other => selectCameraLetter(state, other)),
    )
      .sort()
      .join(' + ');
    notices.showNotice({
      tone: 'info',
      message: formatMessage(circled ? messages.circled : messages.uncircled, {
        takeLabel,
      }),
      action: {
        label: formatMessage(
          circled ? messages.circleOthers : messages.uncircleOthers,
          {letters},
        ),
        onPress: () => circleTakes(otherTakes),
      },
    });
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={take.circled}
      aria-label={formatMessage(messages.circle, {takeLabel})}
      isDisabled={!canWrite || take.takeNumber === null}
      staysOpaque
      onPress={async () => {
        if (await circleTakes([take])) {
          offerOtherCameras();
        }
      }}
      style={styles.button}>
      <TakeRing takeNumber={take.takeNumber} isCircled={take.circled} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
});
