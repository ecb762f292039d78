import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {IconButton} from '../../components/IconButton';
import {Sheet} from '../../components/Sheet';
import {useAppSelector} from '../../store/hooks';
import {selectProject} from '../../store/rowSelectors';
import {messages} from './messages';
import {RefusedChanges} from './RefusedChanges';
import {SyncActionButton} from './SyncActionButton';
import {SyncSummary} from './SyncSummary';
import {TakeLoadProgress} from './TakeLoadProgress';
import {useSyncDescription} from './useSyncDescription';

interface SyncStatusButtonProps {
  projectId: string;
}

/** The project's sync state as an icon that opens a sheet with the details. */
export const SyncStatusButton: FC<SyncStatusButtonProps> = ({projectId}) => {
  const {formatMessage} = useIntl();
  const project = useAppSelector(state => selectProject(state, projectId));
  const description = useSyncDescription(projectId);
  const {phase, glyph, color, label} = description;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <IconButton
        icon={glyph}
        color={color}
        accessibilityLabel={formatMessage(messages.buttonLabel, {
          status: label,
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={formatMessage(messages.title)}
          onClose={closeSheet}
          footer={<SyncActionButton phase={phase} onNavigate={closeSheet} />}>
          <SyncSummary description={description} />
          {project && phase === 'refused' && (
            <RefusedChanges project={project} />
          )}
          <TakeLoadProgress projectId={projectId} />
        </Sheet>
      )}
    </>
  );
};
