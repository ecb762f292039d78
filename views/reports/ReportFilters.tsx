import Calendar from 'lucide-react-native/icons/calendar';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Film from 'lucide-react-native/icons/film';
import Video from 'lucide-react-native/icons/video';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {SwitchRow} from '../../components/SwitchRow';
import {joinParts} from '../../domain/joinParts';
import type {ReportSelection} from '../../domain/reportOptions';
import {formatShootDate} from '../../domain/shootDate';
import {selectReportSource} from '../../store/reportSelectors';
import {formatDayName} from '../days/formatDayName';
import {useVisibleSelector} from '../shell/useVisibleSelector';
import {
  CameraFilterSheet,
  DayFilterSheet,
  RollFilterSheet,
} from './FilterSheets';
import {messages} from './messages';

const SHEETS = {
  day: DayFilterSheet,
  camera: CameraFilterSheet,
  roll: RollFilterSheet,
};

interface ReportFiltersProps {
  projectId: string;
  selection: ReportSelection;
  onChange: (changes: Partial<ReportSelection>) => void;
}

export const ReportFilters: FC<ReportFiltersProps> = ({
  projectId,
  selection,
  onChange,
}) => {
  const {formatMessage} = useIntl();
  const source = useVisibleSelector(state =>
    selectReportSource(state, projectId),
  );
  const [openSheet, setOpenSheet] = useState<keyof typeof SHEETS | null>(null);
  if (!source) {
    return null;
  }

  const day = source.days.byRowId[selection.dayId ?? '']?.row;
  const camera = source.cameras.byRowId[selection.cameraId ?? '']?.row;
  const roll = source.rolls.byRowId[selection.rollId ?? '']?.row;
  const allLabel = formatMessage(messages.all);
  const allRollsLabel =
    selection.type === 'cameraReport'
      ? formatMessage(
          selection.isFilePerDay ? messages.filePerDay : messages.filePerRoll,
        )
      : allLabel;
  const OpenSheet = openSheet && SHEETS[openSheet];

  return (
    <>
      <ListCard>
        <ListRow
          icon={Calendar}
          title={formatMessage(messages.day)}
          value={
            day
              ? joinParts(
                  formatDayName(day),
                  formatShootDate(day.date, 'd MMM'),
                )
              : allLabel
          }
          onPress={() => setOpenSheet('day')}
        />
        <ListRow
          icon={Video}
          title={formatMessage(messages.camera)}
          value={camera?.letter ?? allLabel}
          onPress={() => setOpenSheet('camera')}
        />
        <ListRow
          icon={Film}
          title={formatMessage(messages.roll)}
          value={roll?.code ?? allRollsLabel}
          onPress={() => setOpenSheet('roll')}
        />
        <SwitchRow
          icon={CircleDot}
          title={formatMessage(messages.circledOnly)}
          isOn={selection.isCircledOnly}
          onChange={isCircledOnly => onChange({isCircledOnly})}
        />
      </ListCard>
      {OpenSheet && (
        <OpenSheet
          source={source}
          selection={selection}
          onSelect={changes => {
            setOpenSheet(null);
            onChange(changes);
          }}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
};
