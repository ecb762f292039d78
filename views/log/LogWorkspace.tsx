import Eye from 'lucide-react-native/icons/eye';
import {useCallback, useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Screen} from '../../components/Screen';
import {findLastTake} from '../../domain/draftOffers';
import type {CameraPosition} from '../../domain/logPosition';
import {spacing} from '../../helpers/metrics';
import {useAppDispatch} from '../../store/hooks';
import type {LogSnapshot} from '../../store/logSelectors';
import {updateDrafts} from '../../store/logThunks';
import {useAction} from '../shell/useAction';
import {TakeFields} from '../take-fields/TakeFields';
import {DownloadProgress} from './DownloadProgress';
import {LogButtons} from './LogButtons';
import {formatSlateTake} from './logLabels';
import {LogPrompt} from './LogPrompt';
import type {LogSheet} from './LogSheet';
import {LogSheets} from './LogSheets';
import {messages} from './messages';
import {PositionBar} from './PositionBar';
import {RecentTakes} from './RecentTakes';
import {SlateDisplay} from './SlateDisplay';
import {useKeepAwake} from './useKeepAwake';
import {useSlating} from './useSlating';

interface LogWorkspaceProps {
  snapshot: LogSnapshot;
  current: CameraPosition;
  canWrite: boolean;
}

/** Log in a project that has a camera, a roll and a day. */
export const LogWorkspace: FC<LogWorkspaceProps> = ({
  snapshot,
  current,
  canWrite,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const runAction = useAction();
  const [sheet, setSheet] = useState<LogSheet | null>(null);
  const slating = useSlating(snapshot, setSheet);
  const openNote = useCallback(
    (takeId: string) => setSheet({name: 'note', takeId}),
    [],
  );
  useKeepAwake();

  const {context, position} = snapshot;
  const projectId = context.project.id;
  const {camera} = current;
  const cameraTakes = position.dayTakes.filter(({cameraId}) =>
    camera.ids.includes(cameraId),
  );
  const headerProps = {snapshot, current, canWrite, onOpenSheet: setSheet};

  return (
    <Screen
      header={
        <>
          <PositionBar {...headerProps} />
          <SlateDisplay {...headerProps} />
        </>
      }
      footer={
        <>
          {canWrite ? (
            <LogPrompt
              snapshot={snapshot}
              slating={slating}
              onOpenNote={openNote}
              onEditSlate={() => setSheet({name: 'slate'})}
            />
          ) : (
            <Banner icon={Eye} message={formatMessage(messages.readOnly)} />
          )}
          <LogButtons
            position={position}
            slating={slating}
            isDisabled={!canWrite}
          />
        </>
      }>
      <View style={styles.content}>
        <DownloadProgress projectId={projectId} />
        <TakeFields
          projectId={projectId}
          cameraLetter={camera.row.letter}
          takeLabel={formatSlateTake(position.slate, current.takeNumber)}
          settings={current.state.draft}
          previousSettings={canWrite ? findLastTake(cameraTakes) : undefined}
          isDisabled={!canWrite}
          onChange={patch =>
            runAction(() =>
              dispatch(updateDrafts(projectId, [camera.row.id], patch)),
            )
          }
        />
        <RecentTakes
          context={context}
          cameraLetter={camera.row.letter}
          takes={cameraTakes}
          onNotePress={canWrite ? openNote : undefined}
        />
      </View>
      {sheet && (
        <LogSheets
          sheet={sheet}
          snapshot={snapshot}
          current={current}
          slating={slating}
          canWrite={canWrite}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({content: {gap: spacing.sm}});
