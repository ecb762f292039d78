import type {DistanceUnit, TakeSettings} from '../../domain/rows';

export interface FieldSheetProps {
  projectId: string;
  cameraLetter: string;
  /** Such as `24A take 3`. */
  takeLabel: string;
  distanceUnit: DistanceUnit;
  settings: TakeSettings;
  onChange: (patch: Partial<TakeSettings>) => void;
  onClose: () => void;
}
