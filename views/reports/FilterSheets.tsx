import sumBy from 'lodash/sumBy';
import {useMemo} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {CameraBadge} from '../../components/CameraBadge';
import {OptionSheet} from '../../components/OptionSheet';
import type {SheetOption} from '../../components/OptionSheet';
import {joinParts} from '../../domain/joinParts';
import type {ReportSelection} from '../../domain/reportOptions';
import {isLiveRow} from '../../domain/rows';
import {formatShootDate} from '../../domain/shootDate';
import type {ReportSource} from '../../reports/reportSource';
import {createTakeFilter, getGroupId} from '../../reports/segments';
import {useAppSelector} from '../../store/hooks';
import {selectReportDayTakes} from '../../store/reportSelectors';
import {selectTakeCountsByDay} from '../../store/rowSelectors';
import {formatDayName} from '../days/formatDayName';
import {messages} from './messages';

interface FilterSheetProps {
  source: ReportSource;
  selection: ReportSelection;
  onSelect: (changes: Partial<ReportSelection>) => void;
  onClose: () => void;
}

/** The roll option that stands for every roll of a day in one file. */
const FILE_PER_DAY = 'filePerDay';

/** Newest first. A deleted day is listed while takes refer to it. */
export const DayFilterSheet: FC<FilterSheetProps> = ({
  source: {project, days},
  selection: {dayId},
  onSelect,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const clipCounts = useAppSelector(state =>
    selectTakeCountsByDay(state, project.id),
  );
  const dayOptions = days.all.flatMap(({row, ids}) => {
    const count = sumBy(ids, id => clipCounts[id] ?? 0);
    const detail = joinParts(
      formatShootDate(row.date),
      formatMessage(messages.clipCount, {count}),
    );
    return count > 0 || isLiveRow(row)
      ? {value: row.id, label: formatDayName(row), detail}
      : [];
  });
  return (
    <OptionSheet<string | null>
      title={formatMessage(messages.day)}
      options={[
        {value: null, label: formatMessage(messages.allDays)},
        ...dayOptions.reverse(),
      ]}
      selected={dayId && getGroupId(days, dayId)}
      onSelect={id => onSelect({dayId: id})}
      onClose={onClose}
    />
  );
};

export const CameraFilterSheet: FC<FilterSheetProps> = ({
  source: {project, cameras},
  selection: {cameraId},
  onSelect,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const takes = useAppSelector(state =>
    selectReportDayTakes(state, project.id),
  );
  const cameraOptions = cameras.all
    .filter(
      ({row, ids}) =>
        isLiveRow(row) || takes?.some(take => ids.includes(take.cameraId)),
    )
    .map(({row: {id, letter, model}}) => ({
      value: id,
      label: formatMessage(messages.cameraName, {letter}),
      detail: model ?? undefined,
      leading: <CameraBadge letter={letter} size={28} />,
    }));
  return (
    <OptionSheet<string | null>
      title={formatMessage(messages.camera)}
      options={[
        {value: null, label: formatMessage(messages.allCameras)},
        ...cameraOptions,
      ]}
      selected={cameraId && getGroupId(cameras, cameraId)}
      onSelect={id => onSelect({cameraId: id})}
      onClose={onClose}
    />
  );
};

/** Lists the rolls that have clips on the selected day and camera. */
export const RollFilterSheet: FC<FilterSheetProps> = ({
  source,
  selection,
  onSelect,
  onClose,
}) => {
  const {formatMessage} = useIntl();
  const {rolls, project} = source;
  const takes = useAppSelector(state =>
    selectReportDayTakes(state, project.id),
  );
  const rollOptions = useMemo(() => {
    const isSelected = createTakeFilter(source, {...selection, rollId: null});
    const clipCounts = new Map<string, number>();
    for (const {rollId} of takes?.filter(isSelected) ?? []) {
      clipCounts.set(rollId, (clipCounts.get(rollId) ?? 0) + 1);
    }
    return source.rolls.all.flatMap(({row, ids}) => {
      const count = sumBy(ids, id => clipCounts.get(id) ?? 0);
      return count > 0
        ? {
            value: row.id,
            label: row.code,
            detail: formatMessage(messages.clipCount, {count}),
          }
        : [];
    });
  }, [formatMessage, selection, source, takes]);

  const isCameraReport = selection.type === 'cameraReport';
  const allOptions: SheetOption<string | null>[] = isCameraReport
    ? [
        {
          value: null,
          label: formatMessage(messages.filePerRoll),
          detail: formatMessage(messages.filePerRollDetail),
        },
        {
          value: FILE_PER_DAY,
          label: formatMessage(messages.filePerDay),
          detail: formatMessage(messages.filePerDayDetail),
        },
      ]
    : [{value: null, label: formatMessage(messages.allRolls)}];
  const selectedAllOption =
    isCameraReport && selection.isFilePerDay ? FILE_PER_DAY : null;

  return (
    <OptionSheet<string | null>
      title={formatMessage(messages.roll)}
      options={[...allOptions, ...rollOptions]}
      selected={
        selection.rollId
          ? getGroupId(rolls, selection.rollId)
          : selectedAllOption
      }
      onSelect={value =>
        onSelect(
          value === FILE_PER_DAY
            ? {rollId: null, isFilePerDay: true}
            : {rollId: value, isFilePerDay: false},
        )
      }
      onClose={onClose}
    />
  );
};
