import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {CameraBadge} from '../../components/CameraBadge';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../helpers/colors';
import {sizes, spacing} from '../../helpers/metrics';
import {useAppSelector} from '../../store/hooks';
import {selectCurrentPosition} from '../../store/logSelectors';
import {selectProject} from '../../store/rowSelectors';
import {selectOpenProjectId} from '../../store/session';
import {useNavigation} from '../shell/useNavigation';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {messages} from './messages';

/** The open project's slate, camera and roll above the tabs; opens Log. */
export const SlateBar: FC = () => {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const project = useAppSelector(state => {
    const projectId = selectOpenProjectId(state);
    return projectId === null ? undefined : selectProject(state, projectId);
  });
  const position = useVisibleSelector(
    state => project && selectCurrentPosition(state, project.id),
  );
  if (!project || !position) {
    return null;
  }

  const {camera, roll, day, slateLabel, takeNumber} = position;
  const slate = slateLabel ?? formatMessage(messages.noScene);
  const take =
    takeNumber === null ? null : formatMessage(messages.take, {takeNumber});
  const details = [
    roll?.code,
    day && formatMessage(messages.day, {dayNumber: day.dayNumber}),
  ].filter(Boolean);
  const cameraName =
    camera && formatMessage(messages.camera, {letter: camera.letter});

  const openLog = (): void => {
    navigation.popToRoot('Log');
    navigation.selectTab('Log');
  };

  return (
    <Touchable
      aria-label={formatMessage(messages.openLog, {
        position: [slate, take, cameraName, ...details, project.name]
          .filter(Boolean)
          .join(', '),
      })}
      onPress={openLog}
      style={styles.bar}>
      <View style={styles.column}>
        {camera && <CameraBadge letter={camera.letter} />}
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.shrink}>
          {slate}
          {take !== null && (
            <AppText
              variant="bodyStrong"
              color="accent"
              isTabular>{` ${take}`}</AppText>
          )}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.shrink}>
          {details.join(' · ')}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={styles.project}>
          {project.name}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.surface},
  column: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 10,
    width: '100%',
    maxWidth: sizes.column,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  shrink: {flexShrink: 1},
  project: {flex: 1, textAlign: 'right'},
});
