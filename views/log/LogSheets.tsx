import type {FC} from 'react';
import {getCameraPosition} from '../../domain/logPosition';
import type {CameraPosition} from '../../domain/logPosition';
import type {LogSnapshot} from '../../store/logSelectors';
import {TakeNoteSheet} from '../take-list/TakeNoteSheet';
import {CameraSheet} from './CameraSheet';
import {DaySheet} from './DaySheet';
import type {LogSheet} from './LogSheet';
import {NewSceneSheet} from './NewSceneSheet';
import {RollSheet} from './RollSheet';
import {SlateSheet} from './SlateSheet';
import {UnloggedDraftSheet} from './UnloggedDraftSheet';
import type {Slating} from './useSlating';

interface LogSheetsProps {
  sheet: LogSheet;
  snapshot: LogSnapshot;
  current: CameraPosition;
  slating: Slating;
  canWrite: boolean;
  onClose: () => void;
}

export const LogSheets: FC<LogSheetsProps> = ({
  sheet,
  snapshot,
  current,
  slating,
  canWrite,
  onClose,
}) => {
  const {context, position} = snapshot;
  const sheetProps = {snapshot, onClose};
  switch (sheet.name) {
    case 'day':
      return <DaySheet {...sheetProps} canWrite={canWrite} />;
    case 'camera':
    case 'rolling':
      return (
        <CameraSheet {...sheetProps} mode={sheet.name} canWrite={canWrite} />
      );
    case 'scene':
      return <NewSceneSheet {...sheetProps} />;
    case 'slate':
      return <SlateSheet {...sheetProps} current={current} />;
    case 'unlogged':
      return (
        <UnloggedDraftSheet
          {...sheetProps}
          step={sheet.step}
          slating={slating}
        />
      );
    case 'note':
      return (
        <TakeNoteSheet
          projectId={context.project.id}
          takeId={sheet.takeId}
          onClose={onClose}
        />
      );
    case 'roll': {
      const camera = context.cameras.byRowId[sheet.cameraId] ?? current.camera;
      return (
        <RollSheet
          context={context}
          cameraPosition={getCameraPosition(context, position, camera)}
          onReload={slating.offerUndo}
          onClose={onClose}
        />
      );
    }
  }
};
